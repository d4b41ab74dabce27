import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { Platform, TextInput } from 'react-native';
import UiProviders from '../../../test/support/UiProviders';
import Sheet from './Sheet';
import TextField from './TextField';
import { SHEET_ANIMATION_MS } from './useSheetVisibility';

function NestedSheets({ isOpen }) {
  return (
    <Sheet title="Outer" isOpen={isOpen} onClose={jest.fn()}>
      <Sheet title="Inner" isOpen={isOpen} onClose={jest.fn()} />
    </Sheet>
  );
}

const finishAnimation = () => act(() => jest.advanceTimersByTime(SHEET_ANIMATION_MS));
const listTitles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('hides a nested sheet before its parent when both close at once', () => {
  render(<NestedSheets isOpen />, { wrapper: UiProviders });
  screen.rerender(<NestedSheets isOpen={false} />);

  finishAnimation();
  expect(listTitles()).toEqual(['Outer']);

  finishAnimation();
  expect(listTitles()).toEqual([]);
});

test('closes when its screen loses the focus', () => {
  const events = new EventEmitter();
  const navigation = {
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return () => events.off(eventName, listener);
    },
  };
  const onClose = jest.fn();
  render(
    <NavigationContext value={navigation}>
      <Sheet title="Share" isOpen onClose={onClose} />
    </NavigationContext>,
    { wrapper: UiProviders }
  );

  events.emit('blur');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('focuses an autoFocus field on Android once the sheet has opened', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(
    <Sheet title="Rename" isOpen onClose={jest.fn()}>
      <TextField label="Name" autoFocus />
    </Sheet>,
    { wrapper: UiProviders }
  );

  finishAnimation();

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
