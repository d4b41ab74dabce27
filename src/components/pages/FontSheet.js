import { StyleSheet, View } from 'react-native';
import { useSaveFontLook } from '../../api/fontLooks';
import { PAGE_FONTS } from '../../constants/pageFonts';
import { COLORS, RADII } from '../../constants/theme';
import { usePageRecord, usePageStore } from '../../contexts/PagesContext';
import { useSheet } from '../../hooks/useSheet';
import { getTextStyle, resolveFontLook } from '../../utils/pages/typography';
import TextRuns from '../editor/TextRuns';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import PromptSheet from '../ui/PromptSheet';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import SliderRow from '../ui/SliderRow';
import FontChoices from './FontChoices';
import SavedLooks from './SavedLooks';

const SAMPLE = { text: 'Sing it once more\nfrom the top' };
const WEIGHT_OPTIONS = [
  { value: 'regular', label: 'Regular' },
  { value: 'medium', label: 'Medium' },
  { value: 'bold', label: 'Bold' },
];
const SLIDERS = [
  { name: 'size', label: 'Size', minimumValue: 12, maximumValue: 32, step: 1 },
  { name: 'lineSpacing', label: 'Line spacing', minimumValue: 1, maximumValue: 2.4, step: 0.1 },
  { name: 'letterSpacing', label: 'Letter spacing', minimumValue: -1, maximumValue: 4, step: 0.1 },
  { name: 'wordSpacing', label: 'Word spacing', minimumValue: -2, maximumValue: 12, step: 1 },
];

function LookSlider({ step, value, onChange, ...sliderProps }) {
  const valueText = value.toFixed(step < 1 ? 1 : 0);
  return (
    <SliderRow
      {...sliderProps}
      step={step}
      value={value}
      valueText={valueText}
      aria-valuetext={valueText}
      onValueChange={(sliderValue) => onChange(Number(sliderValue.toFixed(1)))}
    />
  );
}

export default function FontSheet({ pageId, ...sheetProps }) {
  const { editPage } = usePageStore();
  const look = usePageRecord(pageId, ({ content }) => resolveFontLook(content));
  const saveLook = useSaveFontLook();
  const namePrompt = useSheet();
  const changeLook = (changes) => editPage(pageId, { fontLook: { ...look, ...changes } });
  const { weights } = PAGE_FONTS[look.font];

  return (
    <Sheet
      title="Font"
      headerAction={
        <Button variant="link" label="Save look" requiresConnection onPress={namePrompt.open} />
      }
      {...sheetProps}
    >
      <View aria-hidden style={styles.sample}>
        <AppText isCentered numberOfLines={2} style={getTextStyle(look)}>
          <TextRuns richText={SAMPLE} look={look} />
        </AppText>
      </View>
      <FontChoices value={look.font} onChange={(font) => changeLook({ font })} />
      <Segments
        options={WEIGHT_OPTIONS.filter((option) => weights[option.value])}
        value={weights[look.weight] ? look.weight : 'regular'}
        onChange={(weight) => changeLook({ weight })}
      />
      <View>
        {SLIDERS.map(({ name, ...sliderProps }) => (
          <LookSlider
            key={name}
            {...sliderProps}
            value={look[name]}
            onChange={(value) => changeLook({ [name]: value })}
          />
        ))}
      </View>
      <SavedLooks onApply={changeLook} />
      <PromptSheet
        {...namePrompt.props}
        title="Save this look"
        label="Name"
        onSubmit={(name) => saveLook.mutateAsync({ name, fontLook: look })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that the sliders stay under the finger while the sample changes.
  sample: {
    height: 96,
    justifyContent: 'center',
    borderRadius: RADII.lg,
    backgroundColor: COLORS.background,
    overflow: 'hidden',
  },
});
