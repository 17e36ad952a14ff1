import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ContextType, PropsWithChildren } from 'react';

import type { AppServices } from '@/services/AppServices';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeServices } from '../../../dev/services/createFakeServices';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';

test('refetches on focus only after minIntervalMs', () => {
  const services = createFakeServices();
  const addListener = jest.fn((_event: string, _listener: () => void) => () => {});
  const navigation = { addListener } as unknown as ContextType<typeof NavigationContext>;
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services as Partial<AppServices> as AppServices}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </ServicesContext>
  );
  const refetch = jest.fn();
  renderHook(() => useRefetchOnScreenFocus(refetch, 3_600_000), { wrapper });
  const emitFocus = addListener.mock.calls[0]?.[1];

  emitFocus?.();
  services.clock.advanceBy(3_600_000);
  emitFocus?.();
  emitFocus?.();

  expect(refetch).toHaveBeenCalledTimes(1);
});
