import {
  copyEntries,
  type CopyMode,
  getDefaultCopyLocation,
  type MealLocation,
  sumServingNutrients,
} from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DateField,
  FoodTile,
  ListGroup,
  ListRow,
  playImpactHaptic,
  SheetFooter,
  SkeletonList,
  SlotPicker,
  useToast,
} from '@/components';
import { formatKcal, formatRelativeDate } from '@/locales/format';
import { useServices } from '@/services/ServicesContext';
import { useCurrentDate, useRecordActions, useRecordsOnDate } from '@/store';

import { formatMealName } from '../formatMealName';

interface CopyFormProps extends CopyMode {
  /** The meal whose menu was opened. */
  origin: MealLocation;
  onDone: () => void;
}

export function CopyForm({ origin, scope, direction, onDone }: CopyFormProps): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);
  const { clock } = useServices();
  const actions = useRecordActions();
  const showToast = useToast();
  const currentDate = useCurrentDate();
  const [choice, setChoice] = useState(() =>
    getDefaultCopyLocation(origin, { scope, direction }, currentDate),
  );
  const [isCopying, setIsCopying] = useState(false);
  const [source, target] = direction === 'to' ? [origin, choice] : [choice, origin];
  const isWholeDay = scope === 'day';
  const { records, isLoading } = useRecordsOnDate('foodEntry', source.date);
  const entries = records
    .map(({ data }) => data)
    .filter(({ slot }) => isWholeDay || slot === source.slot);
  const [firstEntry] = entries;
  const isSameLocation = source.date === target.date && source.slot === target.slot;

  async function saveCopies(): Promise<void> {
    setIsCopying(true);
    const copies = copyEntries(entries, isWholeDay ? { date: target.date } : target, clock.now());
    const onUndo = await actions.writeRecords(copies.map((data) => ({ type: 'foodEntry', data })));
    const destination =
      target.date === source.date
        ? t(`common:slots.${target.slot}`)
        : formatRelativeDate(target.date, currentDate);
    playImpactHaptic();
    showToast({ message: t('copy.copied', { count: copies.length, destination }), onUndo });
    onDone();
  }

  function renderPreview(): ReactElement {
    if (isSameLocation)
      return <Banner message={t(isWholeDay ? 'copy.sameDay' : 'copy.sameTarget')} />;
    if (isLoading) return <SkeletonList rowCount={1} />;
    if (!firstEntry) return <Banner message={t('copy.nothing')} />;
    return (
      <ListGroup>
        <ListRow
          leading={<FoodTile illustration={firstEntry.food.illustration} />}
          title={formatKcal(sumServingNutrients(entries).kcal)}
          subtitle={formatMealName(entries)}
        />
      </ListGroup>
    );
  }

  return (
    <>
      <DateField
        label={t(`copy.dateLabels.${direction}`)}
        value={choice.date}
        maxDate={currentDate}
        onChange={(date) => setChoice({ ...choice, date })}
      />
      {!isWholeDay && (
        <SlotPicker value={choice.slot} onChange={(slot) => setChoice({ ...choice, slot })} />
      )}
      {renderPreview()}
      <SheetFooter>
        <Button
          label={firstEntry ? t('copy.confirm', { count: entries.length }) : t('copy.confirmEmpty')}
          isDisabled={isSameLocation || !firstEntry}
          isLoading={isCopying}
          onPress={saveCopies}
        />
      </SheetFooter>
    </>
  );
}
