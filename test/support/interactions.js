import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for an enabled control and presses it. Of several, the last is the one in the top sheet. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEventAsync.press(controls.at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(inputs.at(-1), text);
}
