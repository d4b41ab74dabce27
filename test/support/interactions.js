import { fireEventAsync, screen } from '@testing-library/react-native';

// Each function queries again after waiting, because a response can remount the element meanwhile.

/** Waits for an enabled control and presses it. Of several, the last is the one in the top sheet. */
export async function pressControl(role, name) {
  const options = { name, disabled: false };
  await screen.findAllByRole(role, options);
  await fireEventAsync.press(screen.getAllByRole(role, options).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(screen.getAllByLabelText(label).at(-1), text);
}
