import type { ReactElement } from 'react';

import { NoticesScreen } from '@/features/notices/screens/NoticesScreen';

import { useOpenScreen } from './useOpenScreen';

export function NoticesRoute(): ReactElement {
  return <NoticesScreen onOpenTarget={useOpenScreen()} />;
}
