import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from './interactions';

/** Picks the 15th of next month. */
export async function pickLaunchDay(label) {
  await pressButton(label);
  const monthHeader = await screen.findByRole('adjustable');
  await fireEventAsync(monthHeader, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await fireEventAsync.press(screen.getByText('15'));
}
