import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

function findWaterProgress(totalText: string) {
  return screen.findByRole('progressbar', { name: `Water: ${totalText} of 2,450 ml` });
}

test('three taps on +250 show 750 ml and advance the goal', async () => {
  await renderApp({ user: await createOnboardedMember(sharedBackend) });
  expect(await findWaterProgress('0 ml')).toHaveAccessibilityValue({ now: 0 });

  for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(screen.getByText('+250'));

  expect(await findWaterProgress('750 ml')).toHaveAccessibilityValue({ now: 31 });
  expect(screen.getByText('750')).toBeOnTheScreen();
});
