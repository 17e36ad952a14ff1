import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole('button', name);
}

/** Emits a whole touch, from press-in to press-out, where `pressByRole` only calls `onPress`. */
export async function simulatePress(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressByLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
