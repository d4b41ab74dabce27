import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A field whose value is picked in a sheet. With `onClear` the value is optional. */
export default function PickerField({
  label,
  icon: Icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  ...frameProps
}) {
  const clearButton =
    onClear && valueText ? (
      <IconButton icon={X} label={`Clear ${label}`} variant="plain" onPress={onClear} />
    ) : null;
  return (
    <FieldFrame label={label} action={clearButton} {...frameProps}>
      <Touchable
        label={label}
        accessibilityValue={{ text: valueText || placeholder }}
        onPress={onPress}
        style={styles.value}
      >
        {Icon ? <Icon size={18} color={COLORS.textMuted} /> : null}
        <AppText
          color={valueText ? COLORS.text : COLORS.textMuted}
          numberOfLines={2}
          style={styles.text}
        >
          {valueText || placeholder}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
