import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { COLORS, FONTS } from '../../constants/theme';
import FieldFrame from './FieldFrame';

/** Takes TextInput's props. `action` is a control at the end of the box. */
export default function TextField({
  label,
  accessibilityLabel = label,
  icon,
  hint,
  error,
  action,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      icon={icon}
      hint={hint}
      error={error}
      action={action}
      isFocused={isFocused}
      style={style}
    >
      <TextInput
        aria-label={accessibilityLabel}
        placeholderTextColor={COLORS.textMuted}
        cursorColor={COLORS.primaryText}
        keyboardAppearance="dark"
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: COLORS.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
});
