import AudioLines from 'lucide-react-native/icons/audio-lines';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import { EMBED_CHOICES } from '../../constants/blockTypes';
import { COLORS } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { addBlock } from '../../services/pages/blockCommands';
import FilePickerSheet from '../drive/FilePickerSheet';
import RecorderSheet from '../recorder/RecorderSheet';
import BlockChoiceSheet from './BlockChoiceSheet';
import { useEditor } from './EditorContext';

export default function AddBlockSheet({ textChoices, recorderSheet, ...sheetProps }) {
  const { editor, openGraph } = useEditor();
  const filePicker = useSheet();
  const mediaChoices = [
    { label: 'Record', icon: Mic, tint: COLORS.recording, open: recorderSheet.open },
    { label: 'Audio', icon: AudioLines, open: () => filePicker.openWith('audio') },
    { label: 'Image', icon: ImageIcon, open: () => filePicker.openWith('image') },
  ];

  function addChosenBlock(fields) {
    const blockId = addBlock(editor, fields);
    if (fields.type === 'graph') {
      openGraph(blockId);
    }
  }

  return (
    <>
      <BlockChoiceSheet
        {...sheetProps}
        title="Add a block"
        choices={[...textChoices, ...mediaChoices, ...EMBED_CHOICES]}
        onChoose={({ open, fields }) => (open ? open() : addChosenBlock(fields))}
      />
      <FilePickerSheet
        {...filePicker.props}
        mediaType={filePicker.value}
        onSelect={(file) => addBlock(editor, { type: filePicker.value, fileId: file.id })}
      />
      <RecorderSheet
        {...recorderSheet.props}
        onRecorded={(fileId) => addBlock(editor, { type: 'audio', fileId })}
      />
    </>
  );
}
