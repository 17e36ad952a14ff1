import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ListGroup, ListRow, Row, SkeletonList, Text } from '@/components';

import { type StepSourceItem, useStepSources } from '../hooks/useStepSources';

function StepSourceRow({ source, status, connect, disconnect }: StepSourceItem): ReactElement {
  const { t } = useTranslation('steps');
  const name = t(`sources.names.${source.id}`);
  const isConnectable = status === 'disconnected';
  const action = t(isConnectable ? 'connect' : 'disconnect');
  return (
    <ListRow
      icon={source.id === 'fitbit' ? Watch : HeartPulse}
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

function StepSourceIssue({ source, status, connect }: StepSourceItem): ReactElement | null {
  const { t } = useTranslation(['steps', 'common']);
  if (status !== 'denied' && status !== 'empty') return null;
  return (
    <Card tone="warning">
      <Text variant="rowTitle" role="alert">
        {t(`issues.${status}.title`, { source: t(`sources.names.${source.id}`) })}
      </Text>
      <Text color="textSecondary">{t(`issues.${status}.message`)}</Text>
      <Row wrap>
        <Button size="small" variant="inverse" label={t('reconnect')} onPress={connect} />
        {source.openSettings && (
          <Button
            size="small"
            variant="plain"
            label={t('common:actions.openSettings')}
            onPress={source.openSettings}
          />
        )}
      </Row>
    </Card>
  );
}

export function StepSourceList(): ReactElement {
  const { t } = useTranslation('steps');
  const { items, isLoading } = useStepSources();
  if (items.length === 0) {
    return isLoading ? <SkeletonList rowCount={1} /> : <Banner message={t('sources.none')} />;
  }
  return (
    <>
      <ListGroup title={t('sources.title')}>
        {items.map((item) => (
          <StepSourceRow key={item.source.id} {...item} />
        ))}
      </ListGroup>
      {items.map((item) => (
        <StepSourceIssue key={item.source.id} {...item} />
      ))}
    </>
  );
}
