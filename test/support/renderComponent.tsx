import '@/locales/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeServices } from '../../dev/services/createFakeServices';

/** Renders shared components with the stand-in services, and without an account or a backend. */
export function renderComponent(element: ReactElement): RenderResult {
  const services: Partial<AppServices> = createFakeServices();

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <ServicesContext value={services as AppServices}>
        <NavigationContainer>
          <OverlayProvider>{children}</OverlayProvider>
        </NavigationContainer>
      </ServicesContext>
    );
  }

  return render(element, { wrapper: Providers });
}
