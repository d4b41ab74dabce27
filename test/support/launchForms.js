import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from './interactions';

/** Picks the last day of the calendar's six weeks, which is always in the future. */
export async function pickLaunchDay(label) {
  await pressButton(label);
  const dayNumbers = await screen.findAllByText(/^\d{1,2}$/);
  await fireEventAsync.press(dayNumbers.at(-1));
}
