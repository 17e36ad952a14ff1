import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, ProgressBar, Row, Text } from '@/components';

import type { ExportState } from '../hooks/useExport';

interface ExportStatusProps {
  state: ExportState;
  onCancel: () => void;
}

export function ExportStatus({ state, onCancel }: ExportStatusProps): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  switch (state.status) {
    case 'idle':
      return null;
    case 'running':
      return (
        <Row>
          <Column flex={1} gap="sm">
            <Text variant="rowTitle" isTabular>
              {t('export.progress', { percent: state.percent })}
            </Text>
            <ProgressBar progress={state.percent / 100} label={t('export.running')} />
          </Column>
          <Button
            variant="plain"
            size="small"
            label={t('common:actions.cancel')}
            onPress={onCancel}
          />
        </Row>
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
