import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('ignores presses until the promise of onPress has settled', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button', { busy: true }));

  expect(await screen.findByRole('button', { busy: false })).toBeEnabled();
  expect(onPress).toHaveBeenCalledTimes(1);
});
