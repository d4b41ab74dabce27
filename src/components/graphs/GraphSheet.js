import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { updateBlock } from '../../services/pages/blockCommands';
import { removeItem, updateItem } from '../../utils/arrays';
import { createPoint } from '../../utils/pages/blocks';
import { findBlock } from '../../utils/pages/blockTree';
import { parseGraphValue } from '../../utils/pages/graphValues';
import { useEditor, useEditorState } from '../editor/EditorContext';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import TextField from '../ui/TextField';

const CHART_OPTIONS = [
  { value: 'bar', label: 'Bar' },
  { value: 'line', label: 'Line' },
  { value: 'pie', label: 'Pie' },
];
// The keypads that have a minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function PointFields({ point, number, onChange, onRemove }) {
  const [typedText, setTypedText] = useState(null);

  function changeValue(text) {
    setTypedText(text);
    const { value } = parseGraphValue(text);
    if (value !== undefined) {
      onChange({ value });
    }
  }

  return (
    <Stack gap="xs">
      <Stack isRow gap="sm">
        <TextField
          accessibilityLabel={`Label ${number}`}
          placeholder="Label"
          value={point.label}
          onChangeText={(label) => onChange({ label })}
          style={styles.label}
        />
        <TextField
          accessibilityLabel={`Value ${number}`}
          placeholder="0"
          keyboardType={SIGNED_KEYBOARD_TYPE}
          value={typedText ?? String(point.value || '')}
          onChangeText={changeValue}
          style={styles.value}
        />
        <IconButton icon={X} label={`Remove value ${number}`} variant="plain" onPress={onRemove} />
      </Stack>
      <ErrorText message={parseGraphValue(typedText ?? '').errorMessage} />
    </Stack>
  );
}

function GraphForm({ blockId }) {
  const { editor } = useEditor();
  const graph = useEditorState(({ content }) => findBlock(content.blocks, blockId));
  const changePoints = (getPoints, undoKey) =>
    updateBlock(editor, blockId, ({ points }) => ({ points: getPoints(points) }), { undoKey });
  const addPoint = () => changePoints((points) => [...points, createPoint()]);

  return (
    <>
      <Segments
        options={CHART_OPTIONS}
        value={graph?.chartType}
        onChange={(chartType) => updateBlock(editor, blockId, () => ({ chartType }))}
      />
      {graph?.points?.map((point, index) => (
        <PointFields
          key={point.id}
          point={point}
          number={index + 1}
          onChange={(changes) =>
            changePoints((points) => updateItem(points, point.id, changes), point.id)
          }
          onRemove={() => changePoints((points) => removeItem(points, point.id))}
        />
      ))}
      <Button icon={Plus} label="Add a value" variant="secondary" onPress={addPoint} />
    </>
  );
}

export default function GraphSheet({ blockId, ...sheetProps }) {
  return (
    <Sheet title="Graph" {...sheetProps}>
      <GraphForm blockId={blockId} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { flex: 3 },
  value: { flex: 2 },
});
