import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Text } from '@/components';

import type { StepSourceItem } from '../hooks/useStepSources';

/** Renders nothing unless the source is denied or empty. */
export function StepSourceIssue({ source, status, connect }: StepSourceItem): ReactElement | null {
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
