import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { AppState, Text } from 'react-native';

import { FakeClock } from '../../../dev/services/FakeClock';
import { renderComponent } from '../../../test/support/renderComponent';
import { useCurrentTime } from './useCurrentTime';

function CurrentTime() {
  return <Text>{useCurrentTime(millisecondsInHour)}</Text>;
}

afterEach(() => jest.restoreAllMocks());

test('reads the clock on return to the foreground, before the interval elapses', async () => {
  const now = jest.spyOn(FakeClock.prototype, 'now').mockReturnValue(1000);
  const addEventListener = jest.mocked(AppState.addEventListener);
  renderComponent(<CurrentTime />);
  await screen.findByText('1000');

  now.mockReturnValue(2000);
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(screen.getByText('2000')).toBeOnTheScreen();
});
