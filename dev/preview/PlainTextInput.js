import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

/**
 * The RichTextInput of the browser preview, whose inputs can neither hold styled children nor grow.
 * A Text below the input gives it its height, and shows the styles while it is not focused.
 */
export default function PlainTextInput({
  ref,
  text,
  children,
  style,
  submitBehavior,
  onSubmitEditing,
  onKeyPress,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    setSelection: (start, end) => inputRef.current.setSelectionRange(start, end),
  }));

  function reportSelection() {
    const { selectionStart: start, selectionEnd: end } = inputRef.current;
    inputProps.onSelectionChange({ nativeEvent: { selection: { start, end } } });
  }

  function reportFocusAfterClick() {
    if (inputRef.current?.matches(':focus')) {
      onFocus();
      reportSelection();
    }
  }

  /** A browser focuses on pointer down. A phone does so on release, which allows a long press. */
  function handleFocus() {
    setIsFocused(true);
    if (inputRef.current.matches(':active')) {
      document.addEventListener('mouseup', reportFocusAfterClick, { once: true });
    } else {
      onFocus();
    }
  }

  function handleKeyPress(event) {
    reportSelection();
    const isReturn = event.key === 'Enter' && submitBehavior === 'submit';
    const isTab = event.key === 'Tab' && !event.shiftKey && inputProps.enterKeyHint === 'next';
    if (isReturn || isTab) {
      event.preventDefault();
      onSubmitEditing();
    } else if (event.key === 'Backspace' && inputRef.current.selectionEnd === 0) {
      // The focus may move, and the browser would then delete a letter of the other block.
      event.preventDefault();
      onKeyPress(event);
    }
  }

  return (
    <View>
      <Text aria-hidden style={[style, isFocused && styles.hidden]}>
        {isFocused ? text : children}
        {text === '' || text.endsWith('\n') ? ' ' : ''}
      </Text>
      <TextInput
        {...inputProps}
        ref={inputRef}
        value={text}
        onKeyPress={handleKeyPress}
        onFocus={handleFocus}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[style, styles.input, !isFocused && text !== '' && styles.hidden]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    outlineStyle: 'none',
  },
  hidden: { opacity: 0 },
});
