import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { COLORS, FONTS } from '../../constants/theme';
import FieldFrame from './FieldFrame';
import { TEXT_INPUT_PROPS } from './textInputProps';
import { SHEET_ANIMATION_MS, SheetContext } from './useSheetVisibility';

/** Takes TextInput's props. `action` is a control at the end of the box. */
export default function TextField({
  ref,
  label,
  accessibilityLabel = label,
  icon,
  hint,
  error,
  action,
  style,
  inputStyle,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  // Android shows no keyboard for an input that is focused before its modal's window is.
  const isInSheet = useContext(SheetContext) !== null;
  const isFocusDelayed = autoFocus && isInSheet && Platform.OS === 'android';
  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current.focus(), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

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
        ref={inputRef}
        aria-label={accessibilityLabel}
        autoFocus={autoFocus && !isFocusDelayed}
        {...TEXT_INPUT_PROPS}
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
