import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { LAUNCH_BLOCK_TYPES, MAX_LAUNCH_BLOCK_ITEM_COUNT } from '../../constants/launchBlocks';
import { MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import { spliceItems } from '../../utils/arrays';
import { EMPTY_LAUNCH_BLOCK_ITEM } from '../../utils/launchBlocks';
import { formatLengthLimit } from '../../utils/text';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

function BlockTextField({ value = '', ...fieldProps }) {
  const maxLength = fieldProps.multiline ? MAX_MESSAGE_LENGTH : MAX_NAME_LENGTH;
  const error = value.length > maxLength ? formatLengthLimit(maxLength) : null;
  return <TextField value={value} error={error} {...fieldProps} />;
}

function ItemFields({ items, itemFields, onChange }) {
  const changeItem = (index, changes) =>
    onChange(spliceItems(items, index, 1, [{ ...items[index], ...changes }]));
  const noun = itemFields.label.toLowerCase();
  return (
    <>
      {items.map((item, index) => (
        <Card key={index}>
          <BlockTextField
            label={itemFields.label}
            value={item.label}
            onChangeText={(label) => changeItem(index, { label })}
            action={
              <IconButton
                icon={X}
                label={`Remove ${noun} ${index + 1}`}
                variant="plain"
                onPress={() => onChange(spliceItems(items, index, 1))}
              />
            }
          />
          <BlockTextField
            label={itemFields.detail}
            value={item.detail}
            multiline
            inputStyle={styles.detail}
            onChangeText={(detail) => changeItem(index, { detail })}
          />
        </Card>
      ))}
      <Button
        icon={Plus}
        label={`Add a ${noun}`}
        variant="secondary"
        isDisabled={items.length >= MAX_LAUNCH_BLOCK_ITEM_COUNT}
        onPress={() => onChange([...items, EMPTY_LAUNCH_BLOCK_ITEM])}
      />
    </>
  );
}

/** Edits one block. Every keystroke goes to `onChange`, so closing the sheet loses nothing. */
export default function LaunchBlockSheet({ block, onChange, ...sheetProps }) {
  const { type, title, text, items = [] } = block;
  const { label, itemFields } = LAUNCH_BLOCK_TYPES[type];
  return (
    <Sheet
      {...sheetProps}
      title={label}
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <BlockTextField
        label="Heading"
        value={title}
        onChangeText={(value) => onChange({ ...block, title: value })}
      />
      {['text', 'image'].includes(type) ? (
        <BlockTextField
          label={type === 'text' ? 'Text' : 'Description for screen readers'}
          value={text}
          multiline
          onChangeText={(value) => onChange({ ...block, text: value })}
        />
      ) : null}
      {type === 'audio' ? (
        <AppText variant="caption">Anyone with your link can play this whole file.</AppText>
      ) : null}
      {itemFields ? (
        <ItemFields
          items={items}
          itemFields={itemFields}
          onChange={(value) => onChange({ ...block, items: value })}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { minHeight: 52 },
});
