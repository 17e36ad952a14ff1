import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, ProgressBar, Row, Text } from '@/components';

import type { ExportState } from '../hooks/useExport';

export function ExportStatus({ state }: { state: ExportState }): ReactElement | null {
  const { t } = useTranslation('account');
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return (
        <Column gap="sm">
          <Row justify="space-between">
            <Text variant="rowTitle">{t('export.running')}</Text>
            <Text color="textSecondary" isTabular>
              {t('export.percent', { percent: state.percent })}
            </Text>
          </Row>
          <ProgressBar progress={state.percent / 100} label={t('export.running')} />
        </Column>
      );
    case 'ready':
      return (
        <Banner
          tone="primary"
          icon={CircleCheck}
          title={t('export.ready')}
          message={state.file.name}
        />
      );
    case 'stopped':
      return (
        <Banner
          tone={state.problem === 'failed' ? 'warning' : 'neutral'}
          message={t(`export.problems.${state.problem}`)}
        />
      );
  }
}
