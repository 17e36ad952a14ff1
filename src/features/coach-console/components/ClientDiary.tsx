import {
  addLocalDays,
  calculateEntryNutrients,
  type FoodEntry,
  type LocalDate,
  MEAL_SLOTS,
  sumNutrients,
} from '@sorrel/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  FoodTile,
  IconButton,
  ListRow,
  MacroChips,
  QueryPlaceholder,
  Row,
  SectionLabel,
  Text,
  useChangeAnnouncement,
} from '@/components';
import { formatFoodAmount, formatKcal, formatRelativeDate } from '@/locales/format';
import { useCurrentDate } from '@/store';

import { useGetClientDiaryDayQuery } from '../coachConsoleApi';

function DiaryEntries({ entries }: { entries: (FoodEntry & { id: string })[] }): ReactElement {
  const { t } = useTranslation(['coachConsole', 'common']);
  if (entries.length === 0) {
    return (
      <Text color="textSecondary" align="center">
        {t('client.nothingLogged')}
      </Text>
    );
  }
  const slots = MEAL_SLOTS.filter((slot) => entries.some((entry) => entry.slot === slot));
  return (
    <>
      <Row justify="center">
        <MacroChips showsKcal nutrients={sumNutrients(entries.map(calculateEntryNutrients))} />
      </Row>
      {slots.map((slot) => (
        <Column key={slot} gap="none">
          <Text variant="label">{t(`common:slots.${slot}`)}</Text>
          {entries
            .filter((entry) => entry.slot === slot)
            .map((entry) => (
              <ListRow
                key={entry.id}
                leading={<FoodTile illustration={entry.food.illustration} size={40} />}
                title={entry.food.name}
                subtitle={formatFoodAmount(entry.amount, entry.food.basis)}
                value={formatKcal(calculateEntryNutrients(entry).kcal)}
              />
            ))}
        </Column>
      ))}
    </>
  );
}

interface ClientDiaryProps {
  memberId: string;
  lastLoggedDate: LocalDate | undefined;
}

export function ClientDiary({ memberId, lastLoggedDate }: ClientDiaryProps): ReactElement {
  const { t } = useTranslation('coachConsole');
  const currentDate = useCurrentDate();
  const [date, setDate] = useState(lastLoggedDate ?? currentDate);
  const query = useGetClientDiaryDayQuery({ memberId, date });
  useChangeAnnouncement(formatRelativeDate(date, currentDate));
  // A member in another time zone can already be on the coach's tomorrow.
  const isLastDate = date >= currentDate && date >= (lastLoggedDate ?? currentDate);
  return (
    <Column>
      <SectionLabel title={t('client.diary')} />
      <Card>
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('client.previousDay')}
            onPress={() => setDate(addLocalDays(date, -1))}
          />
          <Text variant="rowTitle">{formatRelativeDate(date, currentDate)}</Text>
          <IconButton
            icon={ChevronRight}
            label={t('client.nextDay')}
            isDisabled={isLastDate}
            onPress={() => setDate(addLocalDays(date, 1))}
          />
        </Row>
        {query.currentData ? (
          <DiaryEntries entries={query.currentData} />
        ) : (
          <QueryPlaceholder query={query} rowCount={2} />
        )}
      </Card>
    </Column>
  );
}
