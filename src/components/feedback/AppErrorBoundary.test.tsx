import '@/locales/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';

import { FakeCrashReporter } from '../../../dev/services/FakeCrashReporter';
import { AppErrorBoundary } from './AppErrorBoundary';

const renderError = new Error('render failed');
let shouldThrow: boolean;

function FailingScreen() {
  if (shouldThrow) throw renderError;
  return <Text>Today</Text>;
}

function renderFailingScreen() {
  const crashReporter = new FakeCrashReporter();
  const services: Partial<AppServices> = { crashReporter };
  render(
    <ServicesContext value={services as AppServices}>
      <AppErrorBoundary>
        <FailingScreen />
      </AppErrorBoundary>
    </ServicesContext>,
  );
  return crashReporter;
}

beforeEach(() => {
  shouldThrow = true;
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('reports a rendering error', () => {
  expect(renderFailingScreen().errors).toEqual([renderError]);
});

test('renders the app again after Try again', async () => {
  renderFailingScreen();
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
