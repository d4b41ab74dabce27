import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { STUDIO_ACCENTS } from '../../constants/studio';
import { COLORS, RADII, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useApiForm } from '../../hooks/useApiForm';
import { useStudioEditor } from '../../hooks/useStudioEditor';
import { getAccentTint } from '../../utils/studios';
import FontChoices from '../pages/FontChoices';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';
import StudioBanner from './StudioBanner';

function StyleForm({ draft, onClose }) {
  const { saveChanges } = useStudioEditor(draft);
  const [changes, setChanges] = useState({});
  const studio = { ...draft, ...changes };
  const form = useApiForm({ onSubmit: () => saveChanges(changes).then(onClose) });

  return (
    <>
      <StudioBanner
        studio={studio}
        block={draft.blocks.find(({ type }) => type === 'banner') ?? {}}
      />
      <Stack role="radiogroup" aria-label="Colour" isRow>
        {Object.entries(STUDIO_ACCENTS).map(([accent, { label }]) => (
          <Touchable
            key={accent}
            role="radio"
            label={label}
            aria-checked={accent === studio.accent}
            onPress={() => setChanges({ ...changes, accent })}
            style={[styles.swatch, { backgroundColor: getAccentTint(accent) }]}
          >
            {accent === studio.accent ? <Check size={22} color={COLORS.background} /> : null}
          </Touchable>
        ))}
      </Stack>
      <FontChoices value={studio.font} onChange={(font) => setChanges({ ...changes, font })} />
      <ErrorText message={form.errorMessage} />
      <Button
        label="Save"
        requiresConnection
        isDisabled={Object.keys(changes).length === 0}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}

export default function StudioStyleSheet({ draft, ...sheetProps }) {
  return (
    <Sheet title="Colour and font" {...sheetProps}>
      <StyleForm draft={draft} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
