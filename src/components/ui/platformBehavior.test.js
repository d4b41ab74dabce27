import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import UiProviders from '../../../test/support/UiProviders';
import AppText from './AppText';
import ChoicePills from './ChoicePills';
import ErrorText from './ErrorText';

test('AppText sets no lineHeight on text that shrinks to fit', () => {
  render(<AppText adjustsFontSizeToFit>€1,240.00</AppText>);

  const { lineHeight } = StyleSheet.flatten(screen.getByText('€1,240.00').props.style);
  expect(lineHeight).toBeUndefined();
});

test('ErrorText announces its message to VoiceOver', () => {
  render(<ErrorText message="Pick a day." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Pick a day.');
});

test('ChoicePills scrolls to a selected pill that is out of view', () => {
  const options = [{ value: 'JPY', label: 'JPY' }];
  render(<ChoicePills isScrollable options={options} value="JPY" />, { wrapper: UiProviders });

  fireEvent(screen.getByRole('radio'), 'layout', {
    nativeEvent: { layout: { x: 900, width: 60 } },
  });

  const [{ x }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall;
  expect(x).toBeGreaterThan(0);
});
