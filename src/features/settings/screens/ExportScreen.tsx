import type { StaticScreenProps } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Field, OptionCards, Screen, SegmentedControl, Text } from '@/components';

import { ExportStatus } from '../components/ExportStatus';
import { useExport } from '../hooks/useExport';
import type { ExportRequest } from '../hooks/useExportWriter';

const FILE_TYPES = [
  { type: 'csv', icon: Table },
  { type: 'json', icon: Archive },
  { type: 'zip', icon: Images },
] as const;
const PERIODS = [7, 30, 90, 'all'] as const;

type ExportScreenProps = StaticScreenProps<{ type: ExportRequest['type'] } | undefined>;

export function ExportScreen({ route }: ExportScreenProps): ReactElement {
  const { t } = useTranslation('account');
  const [type, setType] = useState(route.params?.type ?? 'csv');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('all');
  const { state, startExport, resetExport, shareFile } = useExport();
  const request = { type, dayCount: period === 'all' ? undefined : period };

  const footer = (
    <Column>
      <ExportStatus state={state} onCancel={resetExport} />
      {state.status === 'ready' ? (
        <Button icon={Share} label={t('export.share')} onPress={() => shareFile(state.file)} />
      ) : (
        <Button
          label={t('export.start')}
          isLoading={state.status === 'running'}
          onPress={() => void startExport(request)}
        />
      )}
    </Column>
  );

  return (
    <Screen title={t('export.title')} footer={footer}>
      <Column gap="lg">
        <Text color="textSecondary">{t('export.introduction')}</Text>
        <OptionCards
          accessibilityLabel={t('export.contents')}
          options={FILE_TYPES.map(({ type: value, icon }) => ({
            value,
            icon,
            label: t(`export.${value}.label`),
            description: t(`export.${value}.description`),
          }))}
          value={type}
          onChange={(nextType) => {
            resetExport();
            setType(nextType);
          }}
        />
        {type === 'csv' && (
          <Field label={t('export.period')}>
            <SegmentedControl
              role="radio"
              accessibilityLabel={t('export.period')}
              options={PERIODS.map((value) => ({
                value,
                label: value === 'all' ? t('export.allDays') : t('export.days', { count: value }),
              }))}
              value={period}
              onChange={(nextPeriod) => {
                resetExport();
                setPeriod(nextPeriod);
              }}
            />
          </Field>
        )}
        <Text variant="supporting">{t(`export.${type}.footnote`)}</Text>
      </Column>
    </Screen>
  );
}
