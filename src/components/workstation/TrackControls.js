import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { PAN_PARAMETER, VOLUME_PARAMETER } from '../../constants/mixing';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { moveTrack, removeTrack, updateChannel } from '../../utils/mixing/mixContent';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import PromptSheet from '../ui/PromptSheet';
import Stack from '../ui/Stack';
import ParameterSlider from './ParameterSlider';
import { useMixContent, useWorkstation } from './WorkstationContext';

export default function TrackControls({ track }) {
  const { applyEdit } = useWorkstation().editor;
  const tracks = useMixContent((content) => content.tracks);
  const renameSheet = useSheet();
  const updateTrack = (changes) => applyEdit(updateChannel, track.id, changes);

  return (
    <Stack gap="sm">
      <View>
        {[VOLUME_PARAMETER, PAN_PARAMETER].map((parameter) => (
          <ParameterSlider
            key={parameter.name}
            parameter={parameter}
            value={track[parameter.name]}
            onChange={(value) => updateTrack({ [parameter.name]: value })}
          />
        ))}
      </View>
      <Stack isRow gap="sm">
        <Button
          icon={Pencil}
          label="Rename"
          variant="secondary"
          isCompact
          isFlexible
          onPress={renameSheet.open}
        />
        <IconButton
          icon={ArrowUp}
          label="Move track up"
          isDisabled={track === tracks[0]}
          onPress={() => applyEdit(moveTrack, track.id, -1)}
        />
        <IconButton
          icon={ArrowDown}
          label="Move track down"
          isDisabled={track === tracks.at(-1)}
          onPress={() => applyEdit(moveTrack, track.id, 1)}
        />
        <IconButton
          icon={Trash}
          label="Delete track"
          color={COLORS.danger}
          onPress={() => applyEdit(removeTrack, track.id)}
        />
      </Stack>
      <PromptSheet
        {...renameSheet.props}
        title="Rename track"
        label="Name"
        initialValue={track.name}
        onSubmit={(name) => updateTrack({ name })}
      />
    </Stack>
  );
}
