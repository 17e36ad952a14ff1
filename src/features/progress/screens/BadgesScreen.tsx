import { BADGE_CODES, BADGE_STREAK_DAYS, toLocalDate } from '@sorrel/domain';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '@/components';
import { formatDate } from '@/locales/format';
import { useRecords, useStreakLength } from '@/store';
import { spacing } from '@/theme';

import { BadgeMedal } from '../components/BadgeMedal';
import { StreakWeek } from '../components/StreakWeek';

const STREAK_ARTWORK_SIZE = 72;

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const streakDays = useStreakLength();
  const { records } = useRecords('badge');
  return (
    <Screen title={t('badges.title')}>
      <Card>
        <Column align="center" gap="sm" style={styles.streak}>
          <IconTile icon={Flame} tone="accent" size={STREAK_ARTWORK_SIZE} isRound />
          <Text variant={streakDays > 0 ? 'title' : 'heading'} align="center">
            {streakDays > 0 ? t('streak.label', { count: streakDays }) : t('streak.none')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('streak.explanation')}
          </Text>
        </Column>
        <StreakWeek />
      </Card>
      <ListGroup title={t('badges.listTitle')}>
        {BADGE_CODES.map((code) => {
          const badge = records.find(({ data }) => data.code === code)?.data;
          const goal = t(`badges.${code}.goal`);
          return (
            <ListRow
              key={code}
              leading={<BadgeMedal code={code} isEarned={badge !== undefined} />}
              title={t(`badges.${code}.name`)}
              subtitle={goal}
            >
              {badge && (
                <Text variant="supporting" color="primary" weight="medium">
                  {t('badges.earnedOn', {
                    date: formatDate(toLocalDate(badge.earnedAt), 'withYear'),
                  })}
                </Text>
              )}
              {!badge && code !== 'goal_weight' && (
                <Row>
                  <ProgressBar
                    color="accent"
                    progress={streakDays / BADGE_STREAK_DAYS[code]}
                    label={goal}
                    style={styles.progress}
                  />
                  <Text variant="supporting" isTabular>
                    {t('badges.progress', { count: streakDays, total: BADGE_STREAK_DAYS[code] })}
                  </Text>
                </Row>
              )}
            </ListRow>
          );
        })}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  streak: { paddingVertical: spacing.sm },
  progress: { flex: 1 },
});
