import PackageSearch from 'lucide-react-native/icons/package-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column } from '@/components';

import type { LookupProblem } from './useBarcodeLookup';

interface LookupProblemCardProps {
  problem: LookupProblem;
  digits: string;
  onRetry: () => Promise<void>;
  onCreateFood: () => void;
}

export function LookupProblemCard({
  problem,
  digits,
  onRetry,
  onCreateFood,
}: LookupProblemCardProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  return (
    <Column gap="sm">
      <Banner
        icon={problem === 'offline' ? WifiOff : PackageSearch}
        title={t(`barcode.${problem}.title`)}
        message={t(`barcode.${problem}.message`, { digits })}
        action={
          problem === 'missing' ? undefined : { label: t('common:actions.retry'), onPress: onRetry }
        }
      />
      <Button variant="tinted" label={t('barcode.create')} onPress={onCreateFood} />
    </Column>
  );
}
