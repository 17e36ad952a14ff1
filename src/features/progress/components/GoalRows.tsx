import { useNavigation } from '@react-navigation/native';
import { projectWeightGoal, type WeightReading } from '@sorrel/domain';
import Flag from 'lucide-react-native/icons/flag';
import Weight from 'lucide-react-native/icons/weight';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { formatDate, formatRelativeDate, formatWeight } from '@/locales/format';
import { useCurrentDate, useProfile } from '@/store';

/** The projected goal date and the latest weigh-in. They open the goal editor and the history. */
export function GoalRows({ readings }: { readings: readonly WeightReading[] }): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const profile = useProfile();
  const currentDate = useCurrentDate();
  const unit = profile.units.weight;
  const latestReading = readings.at(-1);
  const projection = useMemo(
    () => projectWeightGoal(profile, readings, currentDate),
    [profile, readings, currentDate],
  );

  function describeGoal(): { title: string; subtitle: string } {
    const weight = formatWeight(profile.targetWeightKg, unit);
    if (projection.status !== 'projected') {
      const { status } = projection;
      return { title: t(`goal.${status}`, { weight }), subtitle: t(`goal.${status}Detail`) };
    }
    const { date, basis, remainingKg } = projection;
    const dateStyle = date?.slice(0, 4) === currentDate.slice(0, 4) ? 'long' : 'withYear';
    return {
      title: date
        ? t('goal.projected', { weight, date: formatDate(date, dateStyle) })
        : t('goal.undated', { weight }),
      subtitle: t(`goal.${basis}`, { remaining: formatWeight(remainingKg, unit) }),
    };
  }

  return (
    <ListGroup>
      <ListRow icon={Flag} {...describeGoal()} onPress={() => navigation.navigate('EditGoal')} />
      <ListRow
        icon={Weight}
        tone="neutral"
        title={t('weight.history')}
        subtitle={
          latestReading
            ? `${formatWeight(latestReading.kg, unit)} · ${formatRelativeDate(latestReading.date, currentDate)}`
            : t('weight.emptyMessage')
        }
        onPress={() => navigation.navigate('WeightHistory')}
      />
    </ListGroup>
  );
}
