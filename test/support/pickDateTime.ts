import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Opens the date or time field named `label` and confirms `value` in the platform's picker. */
export async function pickDateTime(label: string, value: Date): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: label }));
  const picker = await waitFor(() => {
    const element = screen.getAllByLabelText(label).find(({ props }) => props.onValueChange);
    if (!element) throw new Error(`no picker is open for label "${label}"`);
    return element;
  });
  fireEvent(picker, 'valueChange', {}, value);
  if (Platform.OS === 'ios') fireEvent.press(await screen.findByRole('button', { name: 'Done' }));
}
