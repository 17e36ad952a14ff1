import { render, waitFor } from '@testing-library/react-native';

import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeServices } from '../../dev/services/createFakeServices';
import { ThemeProvider } from './ThemeProvider';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the preference %s to native views as %s', async (preference, expectedScheme) => {
  const services = createFakeServices();
  services.appearance.setColorScheme('light');
  await services.storage.setItem('themePreference', preference);

  render(
    <ServicesContext value={services as Partial<AppServices> as AppServices}>
      <ThemeProvider>{null}</ThemeProvider>
    </ServicesContext>,
  );

  await waitFor(() => expect(services.appearance.colorScheme).toBe(expectedScheme));
});
