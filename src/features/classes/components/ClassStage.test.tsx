import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/support/renderComponent';
import { LiveStage } from './ClassStage';

test.each([
  ['the host', true, true],
  ['a member', false, false],
])('the player of %s (isHost: %s) starts with muted: %s', (_, isHost, expectedMuted) => {
  renderComponent(<LiveStage streamUrl="https://localhost/index.m3u8" isHost={isHost} />);

  expect(screen.getByLabelText('Live video').props.player.muted).toBe(expectedMuted);
});
