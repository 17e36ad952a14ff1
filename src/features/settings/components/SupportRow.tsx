import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { ListRow, useContactSupport } from '@/components';
import { useServices } from '@/services/ServicesContext';

export function SupportRow(): ReactElement {
  const { supportEmail } = useServices();
  const { label, onPress } = useContactSupport();
  return (
    <ListRow
      icon={LifeBuoy}
      tone="neutral"
      title={label}
      subtitle={supportEmail}
      onPress={onPress}
    />
  );
}
