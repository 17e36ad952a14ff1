import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Screen, Text, useBackHandler, useDoubleTapGuard } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { ONBOARDING_STEPS, type OnboardingStep } from '../steps';

/** Every step has its button in the same position, so a double tap would also submit the next. */
function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const { isBlocked } = useDoubleTapGuard({ isInitiallyBlocked: true });
  return (
    <View aria-hidden={isBlocked} style={{ pointerEvents: isBlocked ? 'none' : 'auto' }}>
      {children}
    </View>
  );
}

interface StepLayoutProps {
  step: OnboardingStep;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, onBack, footer, children }: StepLayoutProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  useBackHandler(useIsFocused(), onBack);

  const progress = (
    <Row flex={1} gap="md">
      <Row flex={1} gap="xs">
        {ONBOARDING_STEPS.map((segmentStep, stepIndex) => (
          <View
            key={segmentStep}
            style={[styles.segment, stepIndex < stepNumber && styles.reached]}
          />
        ))}
      </Row>
      <Text variant="supporting" isTabular>
        {t('stepCount', { stepNumber, stepCount: ONBOARDING_STEPS.length })}
      </Text>
    </Row>
  );
  return (
    <Screen
      headerLeading={progress}
      onBack={onBack}
      footer={<DoubleTapGuard>{footer}</DoubleTapGuard>}
    >
      <Column gap="xs" style={styles.introduction}>
        <Text variant="display" role="heading">
          {t(`${step}.title`)}
        </Text>
        <Text color="textSecondary">{t(`${step}.message`)}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  introduction: { marginBottom: spacing.xs },
}));
