import Copy from 'lucide-react-native/icons/copy';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { useStore } from 'zustand';
import { SAMPLE_RATE } from '../../constants/mixing';
import { COLORS } from '../../constants/theme';
import { CLIP_ADJUSTMENTS } from '../../utils/mixing/clips';
import { duplicateClip, removeClip, splitClip, updateClip } from '../../utils/mixing/mixContent';
import { roundToStep } from '../../utils/mixing/units';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import DockedPanel from './DockedPanel';
import NudgeRow from './NudgeRow';
import ParameterSlider from './ParameterSlider';
import { useWorkstation } from './WorkstationContext';

const FADE_LENGTH = { range: [0, 10], step: 0.05, unit: 's', isAppliedOnRelease: true };
const FADE_PARAMETERS = [
  { name: 'fadeInFrameCount', label: 'Fade in', ...FADE_LENGTH },
  { name: 'fadeOutFrameCount', label: 'Fade out', ...FADE_LENGTH },
];
const NUDGES = [
  { label: 'Move', ...CLIP_ADJUSTMENTS.position },
  { label: 'Trim start', ...CLIP_ADJUSTMENTS.start },
  { label: 'Trim end', ...CLIP_ADJUSTMENTS.end },
];

export default function ClipPanel({ clip, ...panelProps }) {
  const { editor, transport, sourceLoader } = useWorkstation();
  const source = useStore(sourceLoader.store, (state) => state.sourcesByFileId[clip.fileId]);
  const editClip = (editContent, ...editArguments) =>
    editor.applyEdit(editContent, clip.id, ...editArguments);

  const actions = (
    <>
      <Button
        icon={Scissors}
        label="Split"
        accessibilityLabel="Split at playhead"
        variant="secondary"
        isCompact
        onPress={() => editClip(splitClip, transport.positionStore.getState().frame)}
      />
      <IconButton icon={Copy} label="Duplicate clip" onPress={() => editClip(duplicateClip)} />
      <IconButton
        icon={Trash}
        label="Delete clip"
        color={COLORS.danger}
        onPress={() => editClip(removeClip)}
      />
    </>
  );

  return (
    <DockedPanel title="Clip" headerAction={actions} {...panelProps}>
      {FADE_PARAMETERS.map((parameter) => (
        <ParameterSlider
          key={clip.id + parameter.name}
          parameter={parameter}
          value={roundToStep(clip[parameter.name] / SAMPLE_RATE, parameter)}
          onChange={(seconds) =>
            editClip(updateClip, { [parameter.name]: Math.round(seconds * SAMPLE_RATE) })
          }
        />
      ))}
      {NUDGES.map(({ label, getFrame, setFrame }) => (
        <NudgeRow
          key={label}
          label={label}
          frame={getFrame(clip)}
          onChange={(frame) => editClip(updateClip, setFrame(clip, frame, source?.frameCount))}
        />
      ))}
    </DockedPanel>
  );
}
