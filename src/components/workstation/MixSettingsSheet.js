import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LATENCY_PARAMETER, TEMPO_PARAMETER } from '../../constants/mixing';
import { useSheet } from '../../hooks/useSheet';
import { moveLoopEdge } from '../../utils/mixing/timeline';
import { roundToStep } from '../../utils/mixing/units';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import PromptSheet from '../ui/PromptSheet';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import NudgeRow from './NudgeRow';
import ParameterSlider from './ParameterSlider';
import { useMixContent, usePreference, useWorkstation } from './WorkstationContext';

const TIME_SIGNATURES = [2, 3, 4, 5, 6, 7].map((value) => ({ value, label: `${value}/4` }));
const LOOP_EDGE_LABELS = { startFrame: 'Loop start', endFrame: 'Loop end' };

function useUpdateContent() {
  const { editor } = useWorkstation();
  return (changes) => editor.applyEdit((content) => ({ ...content, ...changes }));
}

function TempoControls() {
  const { tempoBpm, beatsPerBar } = useMixContent();
  const updateContent = useUpdateContent();
  const setTempo = (value) => updateContent({ tempoBpm: roundToStep(value, TEMPO_PARAMETER) });
  return (
    <Stack gap="sm">
      <AppText variant="overline">Tempo</AppText>
      <Stack isRow gap="sm">
        <Stack isFlexible>
          <ParameterSlider
            parameter={TEMPO_PARAMETER}
            isLabelHidden
            value={tempoBpm}
            onChange={setTempo}
          />
        </Stack>
        <IconButton icon={Minus} label="Slower" onPress={() => setTempo(tempoBpm - 1)} />
        <IconButton icon={Plus} label="Faster" onPress={() => setTempo(tempoBpm + 1)} />
      </Stack>
      <Segments
        options={TIME_SIGNATURES}
        value={beatsPerBar}
        onChange={(value) => updateContent({ beatsPerBar: value })}
      />
      <AppText variant="caption">Sets the grid and the click. Your audio isn’t stretched.</AppText>
    </Stack>
  );
}

function LoopControls() {
  const { loopStore } = useWorkstation();
  const { loop } = useStore(loopStore);
  return loop ? (
    <View>
      {Object.entries(LOOP_EDGE_LABELS).map(([edgeName, label]) => (
        <NudgeRow
          key={edgeName}
          label={label}
          frame={loop[edgeName]}
          onChange={(frame) => loopStore.setState({ loop: moveLoopEdge(loop, edgeName, frame) })}
        />
      ))}
    </View>
  ) : null;
}

function RecordingControls() {
  const [hasCountIn, setHasCountIn] = usePreference('hasCountIn');
  const [latencyMs, setLatencyMs] = usePreference('latencyMs');
  return (
    <View>
      <SwitchRow
        title="Count-in"
        subtitle="One bar of clicks before recording"
        value={hasCountIn}
        onChange={setHasCountIn}
      />
      <ParameterSlider parameter={LATENCY_PARAMETER} value={latencyMs} onChange={setLatencyMs} />
      <AppText variant="caption">
        New takes move earlier by this much. Raise it if they sound late, as they do over Bluetooth.
      </AppText>
    </View>
  );
}

export default function MixSettingsSheet(sheetProps) {
  const name = useMixContent((content) => content.name);
  const updateContent = useUpdateContent();
  const renameSheet = useSheet();
  return (
    <Sheet
      {...sheetProps}
      title={name}
      headerAction={<Button variant="link" label="Rename" onPress={renameSheet.open} />}
    >
      <TempoControls />
      <LoopControls />
      <RecordingControls />
      <PromptSheet
        {...renameSheet.props}
        title="Rename mix"
        label="Name"
        initialValue={name}
        onSubmit={(text) => updateContent({ name: text })}
      />
    </Sheet>
  );
}
