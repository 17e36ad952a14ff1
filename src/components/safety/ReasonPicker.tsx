import { REPORT_REASONS, type ReportReason } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { CheckMark } from '../controls/CheckMark';

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <View role="radiogroup" aria-label={t('report.reasonLabel')}>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            title={t(`reasons.${reason}`)}
            accessory={<CheckMark isChecked={reason === value} />}
            onPress={() => onChange(reason)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
