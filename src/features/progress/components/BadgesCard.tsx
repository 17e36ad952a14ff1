import { useNavigation } from '@react-navigation/native';
import { BADGE_CODES } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, Text } from '@/components';
import { useRecords, useStreakLength } from '@/store';

import { BadgeMedal } from './BadgeMedal';
import { CardHeading } from './CardHeading';

export function BadgesCard(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const streakDays = useStreakLength();
  const earnedCodes = useRecords('badge').records.map(({ data }) => data.code);
  const streak = streakDays > 0 ? t('streak.label', { count: streakDays }) : t('streak.none');
  return (
    <Card
      onPress={() => navigation.navigate('Badges')}
      accessibilityLabel={t('badges.cardLabel', {
        streak,
        count: earnedCodes.length,
        total: BADGE_CODES.length,
      })}
    >
      <CardHeading label={streak} />
      <Row align="flex-start">
        {BADGE_CODES.map((code) => (
          <Column key={code} flex={1} gap="xs" align="center">
            <BadgeMedal code={code} isEarned={earnedCodes.includes(code)} />
            <Text variant="supporting" align="center">
              {t(`badges.${code}.short`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
