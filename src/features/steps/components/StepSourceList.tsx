import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListGroup, ListRow, SkeletonList, useIsCompact } from '@/components';

import type { StepSourceItem } from '../hooks/useStepSources';

function StepSourceRow({ source, status, connect, disconnect }: StepSourceItem): ReactElement {
  const { t } = useTranslation('steps');
  const name = t(`sources.names.${source.id}`);
  const isCompact = useIsCompact();
  const icon = source.id === 'fitbit' ? Watch : HeartPulse;
  const isConnectable = status === 'disconnected';
  const action = t(isConnectable ? 'connect' : 'disconnect');
  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      tone="accent"
      title={name}
      subtitle={t(
        isConnectable ? `sources.descriptions.${source.id}` : `sources.statuses.${status}`,
      )}
      trailing={
        <Button
          size="small"
          variant={isConnectable ? 'tinted' : 'neutral'}
          label={action}
          accessibilityLabel={t('actionLabel', { action, source: name })}
          onPress={isConnectable ? connect : disconnect}
        />
      }
    />
  );
}

interface StepSourceListProps {
  items: readonly StepSourceItem[];
  isLoading: boolean;
}

export function StepSourceList({ items, isLoading }: StepSourceListProps): ReactElement {
  const { t } = useTranslation('steps');
  if (items.length === 0) {
    return isLoading ? <SkeletonList rowCount={1} /> : <Banner message={t('sources.none')} />;
  }
  return (
    <ListGroup title={t('sources.title')} footnote={t('sources.footnote')}>
      {items.map((item) => (
        <StepSourceRow key={item.source.id} {...item} />
      ))}
    </ListGroup>
  );
}
