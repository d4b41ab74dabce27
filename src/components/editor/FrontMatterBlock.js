import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';
import { useEditor, useEditorState } from './EditorContext';
import TextBlock from './TextBlock';

/** Collapsed at first, because an imported header can be longer than the song below it. */
export default function FrontMatterBlock(blockProps) {
  const { editor } = useEditor();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasCursor = useEditorState(
    ({ selection }) => selection?.field.blockId === blockProps.block.id
  );
  const isTextVisible = isExpanded || hasCursor;

  function toggleText() {
    setIsExpanded(!isTextVisible);
    if (hasCursor) {
      editor.clearSelection();
    }
  }

  return (
    <Stack gap="sm">
      <Chip
        icon={isTextVisible ? ChevronDown : ChevronRight}
        label="File details"
        onPress={toggleText}
      />
      {isTextVisible ? <TextBlock {...blockProps} /> : null}
    </Stack>
  );
}
