import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SCREENPLAY_ELEMENTS } from '../../constants/blockTypes';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { playHaptic } from '../../services/device/haptics';
import { updateBlock } from '../../services/pages/blockCommands';
import { getBlockLabel } from '../../utils/pages/blocks';
import { isMultiline, isVerbatim } from '../../utils/pages/typing';
import { getTextStyle } from '../../utils/pages/typography';
import Touchable from '../ui/Touchable';
import { useEditor } from './EditorContext';
import RichTextField from './RichTextField';

const PLACEHOLDERS = { text: 'Write…', checklist: 'To do', bullet: 'List', numbered: 'List' };
// A phone is narrower than paper, so the right insets of a screenplay are reduced.
const RIGHT_INSET_SCALE = 0.4;

function Checkbox({ block }) {
  const { editor, canEdit } = useEditor();

  function toggleChecked() {
    playHaptic('selection');
    updateBlock(editor, block.id, ({ checked }) => ({ checked: !checked }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(block.checked)}
      label={block.text || PLACEHOLDERS.checklist}
      disabled={!canEdit}
      hitSlop={11}
      onPress={toggleChecked}
      style={[styles.checkbox, block.checked && styles.checkedBox]}
    >
      {block.checked ? <Check size={15} strokeWidth={2.5} color={COLORS.background} /> : null}
    </Touchable>
  );
}

function ListMarker({ block, number, look }) {
  const textStyle = getTextStyle(look);
  const { fontScale } = useWindowDimensions();
  if (block.type === 'checklist') {
    return (
      <View style={[styles.checkboxFrame, { minHeight: textStyle.lineHeight * fontScale }]}>
        <Checkbox block={block} />
      </View>
    );
  }
  const symbol = { bullet: '•', numbered: `${number}.` }[block.type];
  return symbol ? <Text style={[textStyle, styles.symbol]}>{symbol}</Text> : null;
}

/** Any block that is one text: a paragraph, heading, list item, quote, code or screenplay element. */
export default function TextBlock({ block, number, look, accessibilityProps }) {
  const {
    leftInset = 0,
    rightInset = 0,
    textAlign,
    isUppercase,
  } = SCREENPLAY_ELEMENTS[block.type] ?? {};
  const insets = { marginLeft: `${leftInset}%`, marginRight: `${rightInset * RIGHT_INSET_SCALE}%` };
  const keyboardProps = isVerbatim(block)
    ? { autoCapitalize: 'none', autoCorrect: false }
    : { autoCapitalize: isUppercase ? 'characters' : 'sentences' };

  return (
    <View
      style={[
        styles.block,
        insets,
        block.type === 'quote' && styles.quote,
        isVerbatim(block) && styles.verbatim,
      ]}
    >
      <ListMarker block={block} number={number} look={look} />
      <View style={styles.field}>
        <RichTextField
          field={{ blockId: block.id }}
          richText={block}
          look={look}
          label={getBlockLabel(block)}
          placeholder={PLACEHOLDERS[block.type] ?? getBlockLabel(block)}
          acceptsLineBreaks={isMultiline(block)}
          style={[
            { textAlign },
            block.type === 'raw' && styles.mutedText,
            block.checked && [styles.mutedText, styles.checkedText],
          ]}
          {...keyboardProps}
          {...accessibilityProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
  quote: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: COLORS.primaryText },
  verbatim: { padding: SPACING.md, borderRadius: RADII.md, backgroundColor: COLORS.surface },
  symbol: { minWidth: 24, paddingRight: SPACING.sm, color: COLORS.primaryText },
  checkboxFrame: { justifyContent: 'center', paddingRight: SPACING.md },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: COLORS.textMuted,
    borderRadius: 7,
  },
  checkedBox: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
  mutedText: { color: COLORS.textMuted },
  checkedText: { textDecorationLine: 'line-through' },
});
