import { Linking, Text } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { isSafeLink, splitIntoRuns } from '../../utils/pages/richText';
import { getFontFamily } from '../../utils/pages/typography';

function getRunStyle({ bold, italic, strikethrough, code, link }, look) {
  const decorations = [link && 'underline', strikethrough && 'line-through'].filter(Boolean);
  const font = code ? 'courierPrime' : look.font;
  return [
    { fontFamily: getFontFamily({ font, weight: bold ? 'bold' : look.weight, isItalic: italic }) },
    code && { color: COLORS.accent, backgroundColor: COLORS.fill },
    link && { color: COLORS.primaryText },
    decorations.length > 0 && { textDecorationLine: decorations.join(' ') },
  ];
}

/** React Native has no word spacing, so the spaces get extra letter spacing. */
function spaceWords(text, { letterSpacing, wordSpacing }) {
  if (wordSpacing === 0) {
    return text;
  }
  return text.split(/( +)/).map((part, index) =>
    part.startsWith(' ') ? (
      <Text key={index} style={{ letterSpacing: letterSpacing + wordSpacing }}>
        {part}
      </Text>
    ) : (
      part
    )
  );
}

/** Rich text as the children of a Text or of a RichTextInput. */
export default function TextRuns({ richText, look, canOpenLinks }) {
  const { showError } = useToast();
  return splitIntoRuns(richText).map(({ text, marksByType }, index) => {
    const href = marksByType.link?.href;
    const linkProps = canOpenLinks &&
      isSafeLink(href) && { role: 'link', onPress: () => Linking.openURL(href).catch(showError) };
    return (
      <Text key={index} style={getRunStyle(marksByType, look)} {...linkProps}>
        {spaceWords(text, look)}
      </Text>
    );
  });
}
