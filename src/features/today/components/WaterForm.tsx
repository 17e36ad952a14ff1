import Droplet from 'lucide-react-native/icons/droplet';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  NumberField,
  SheetFooter,
  useSubmitOnce,
} from '@/components';
import { formatNumber, formatQuantity, formatTime, formatVolume } from '@/locales/format';

import type { WaterLog } from '../hooks/useWaterLog';
import { getWaterLimits, isValidWaterVolume } from '../waterAmounts';
import { WaterPresets } from './WaterPresets';

interface WaterFormProps {
  waterLog: WaterLog;
  onAdded: () => void;
}

export function WaterForm({ waterLog, onAdded }: WaterFormProps): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { entries, unit, addWater, removeEntry } = waterLog;
  const [volume, setVolume] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const submitOnce = useSubmitOnce();

  function addVolume(addedVolume: number): void {
    submitOnce(() => {
      onAdded();
      return addWater(addedVolume);
    });
  }

  function submitVolume(): void {
    setIsSubmitted(true);
    if (isValidWaterVolume(volume, unit)) addVolume(volume);
  }

  const { min, max } = getWaterLimits(unit);
  const rangeText = t('common:validation.range', {
    min: formatNumber(min, 1),
    max: formatQuantity(max, unit, 1),
  });

  return (
    <Column gap="lg">
      <WaterPresets unit={unit} onSelect={addVolume} />
      <NumberField
        label={t('water.customAmount')}
        suffix={t(`common:units.${unit}`)}
        value={volume}
        onChange={setVolume}
        onSubmitEditing={submitVolume}
        error={isSubmitted && !isValidWaterVolume(volume, unit) ? rangeText : undefined}
      />
      <SheetFooter>
        <Button label={t('water.add')} onPress={submitVolume} />
      </SheetFooter>
      {entries.length > 0 && (
        <ListGroup title={t('water.logged')}>
          {[...entries].reverse().map((entry) => {
            const amount = formatVolume(entry.data.ml, unit);
            const time = formatTime(entry.data.loggedAt);
            return (
              <ListRow
                key={entry.id}
                icon={Droplet}
                tone="water"
                title={amount}
                subtitle={time}
                trailing={
                  <IconButton
                    variant="plain"
                    icon={Trash}
                    label={t('water.remove', { amount, time })}
                    onPress={() => removeEntry(entry)}
                  />
                }
              />
            );
          })}
        </ListGroup>
      )}
    </Column>
  );
}
