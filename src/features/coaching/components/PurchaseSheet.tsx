import { useNavigation } from '@react-navigation/native';
import { type CoachPlan, getThreadId, isFreePlan } from '@sorrel/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Column,
  FailureBanner,
  Icon,
  ListGroup,
  Row,
  Sheet,
  SheetFooter,
  SwitchRow,
  Text,
} from '@/components';
import { useStorePrices } from '@/components/coaching';
import { useAccountId } from '@/store';

import { useRestorePurchases } from '../hooks/useEntitlements';
import { usePurchase } from '../hooks/usePurchase';

interface PurchaseSheetProps {
  coach: { id: string; name: string };
  /** The sheet is open while a plan is given. */
  plan: CoachPlan | undefined;
  /** The member's earlier choice for this coach. */
  wasSharingDiary: boolean;
  onClose: () => void;
}

function PlanSummary({ plan, price }: { plan: CoachPlan; price: string }): ReactElement {
  const { t } = useTranslation('coaching');
  const benefits: string[] = [t('purchase.includesChat'), t('purchase.includesPlans')];
  if (!isFreePlan(plan)) benefits.push(t('purchase.includesClasses'));
  return (
    <Card tone="primary">
      <Row align="baseline" wrap>
        <Text variant="display">{price}</Text>
        <Text color="textSecondary">{t('purchase.forWeeks', { weeks: plan.weeks })}</Text>
      </Row>
      <Column gap="sm">
        {benefits.map((benefit) => (
          <Row key={benefit}>
            <Icon icon={Check} size={18} color="primary" strokeWidth={2.25} />
            <Text style={{ flex: 1 }}>{benefit}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

interface PurchaseFormProps extends Pick<PurchaseSheetProps, 'coach' | 'onClose'> {
  plan: CoachPlan;
  sharesDiary: boolean;
  onSharesDiaryChange: (sharesDiary: boolean) => void;
}

function PurchaseForm({
  coach,
  plan,
  sharesDiary,
  onSharesDiaryChange,
  onClose,
}: PurchaseFormProps): ReactElement {
  const { t } = useTranslation(['coaching', 'failures']);
  const navigation = useNavigation();
  const threadId = getThreadId(useAccountId(), coach.id);
  const { startPlan, failure, isInterrupted } = usePurchase(coach.id, plan);
  const restorePurchases = useRestorePurchases();
  const { formatPrice, isUnavailable } = useStorePrices();
  const terms = { price: formatPrice(plan), weeks: plan.weeks };
  const isFree = isFreePlan(plan);
  const startLabel = isFree ? t('purchase.startFree') : t('purchase.subscribe', terms);

  async function submitPurchase(): Promise<void> {
    if (!(await startPlan(sharesDiary))) return;
    onClose();
    navigation.navigate('Chat', { threadId }, { pop: true });
  }

  function findFreeCoach(): void {
    const params = { pane: 'coaches', coachFilter: { maxPriceUsd: 0 } } as const;
    navigation.navigate('Tabs', { screen: 'Connect', params }, { pop: true });
  }

  if (isUnavailable(plan)) {
    return (
      <>
        <PlanSummary plan={plan} price={terms.price} />
        <Banner message={t('failures:reasons.purchase_unavailable')} />
        <SheetFooter>
          <Button label={t('purchase.findFree')} onPress={findFreeCoach} />
        </SheetFooter>
      </>
    );
  }

  return (
    <>
      <PlanSummary plan={plan} price={terms.price} />
      <ListGroup footnote={t('purchase.alwaysShared')}>
        <SwitchRow
          title={t('purchase.shareDiary')}
          subtitle={t('purchase.shareDiaryHint')}
          isOn={sharesDiary}
          onChange={onSharesDiaryChange}
        />
      </ListGroup>
      <SheetFooter>
        <FailureBanner error={failure} />
        <Button
          label={isInterrupted ? t('purchase.finish') : startLabel}
          onPress={submitPurchase}
        />
        <Text variant="supporting" align="center">
          {isFree ? t('purchase.freeTerms', terms) : t('purchase.renewalTerms', terms)}
        </Text>
      </SheetFooter>
      <Row justify="center" gap="none" wrap>
        <Button
          variant="plain"
          size="small"
          label={t('purchase.restore')}
          onPress={async () => (await restorePurchases()) && onClose()}
        />
        <Button
          variant="plain"
          size="small"
          label={t('purchase.terms')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
        />
      </Row>
    </>
  );
}

export function PurchaseSheet({
  plan,
  wasSharingDiary,
  ...formProps
}: PurchaseSheetProps): ReactElement {
  const { t } = useTranslation('coaching');
  // Held here because the form unmounts while the member reads the terms or verifies their address.
  const [diaryChoice, setDiaryChoice] = useState<boolean>();
  return (
    <Sheet
      isOpen={plan !== undefined}
      onClose={formProps.onClose}
      title={plan?.title}
      subtitle={t('purchase.withCoach', { name: formProps.coach.name })}
    >
      {plan && (
        <PurchaseForm
          {...formProps}
          plan={plan}
          sharesDiary={diaryChoice ?? wasSharingDiary}
          onSharesDiaryChange={setDiaryChoice}
        />
      )}
    </Sheet>
  );
}
