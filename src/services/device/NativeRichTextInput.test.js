import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput } from 'react-native';
import NativeRichTextInput from './NativeRichTextInput';

function renderInput() {
  const ref = createRef();
  render(<NativeRichTextInput ref={ref} aria-label="Text" text="Ferry" onChangeText={jest.fn()} />);
  return ref.current;
}

const advanceFrame = () => act(() => jest.runOnlyPendingTimers());

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  TextInput.prototype.setSelection = jest.fn();
});

test('waits a frame before it opens the keyboard on Android', () => {
  renderInput().focus();
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  advanceFrame();

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('applies a selection again in the next frame on Android', () => {
  renderInput().setSelection(2, 2);

  advanceFrame();

  expect(TextInput.prototype.setSelection).toHaveBeenNthCalledWith(2, 2, 2);
});

test('leaves the selection alone when the user types before that frame', () => {
  renderInput().setSelection(2, 2);

  fireEvent.changeText(screen.getByLabelText('Text'), 'Fearry');
  advanceFrame();

  expect(TextInput.prototype.setSelection).toHaveBeenCalledTimes(1);
});
