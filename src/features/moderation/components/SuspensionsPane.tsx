import { type Person, toLocalDate } from '@sorrel/domain';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  formatFailure,
  PagedList,
  Row,
  Text,
  useConfirm,
  useToast,
} from '@/components';
import { formatDate } from '@/locales/format';

import { useListSuspensionsInfiniteQuery, useReinstateAccountMutation } from '../reportsApi';

export function SuspensionsPane(): ReactElement {
  const { t } = useTranslation(['reports', 'safety']);
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useListSuspensionsInfiniteQuery({}, { refetchOnMountOrArgChange: true });
  const [reinstateAccount] = useReinstateAccountMutation();

  async function confirmReinstatement({ id, name }: Person): Promise<void> {
    const isConfirmed = await confirm({
      title: t('suspensions.confirmTitle', { name }),
      message: t('suspensions.confirmMessage'),
      confirmLabel: t('suspensions.reinstate'),
    });
    if (!isConfirmed) return;
    const { error } = await reinstateAccount({ personId: id });
    showToast({ message: error ? formatFailure(error) : t('suspensions.done', { name }) });
  }

  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          icon={UserRoundCheck}
          title={t('suspensions.emptyTitle')}
          message={t('suspensions.emptyMessage')}
        />
      }
      renderItem={({ item }) => (
        <Card>
          <Row gap="md">
            <Avatar name={item.name} />
            <Column flex={1} gap="none">
              <Text variant="rowTitle">{item.name}</Text>
              <Text variant="supporting">
                {t('suspensions.since', {
                  date: formatDate(toLocalDate(item.suspendedAt), 'short'),
                  reason: t(`safety:reasons.${item.reason}`),
                })}
              </Text>
            </Column>
          </Row>
          <Button
            variant="tinted"
            size="small"
            label={t('suspensions.reinstate')}
            accessibilityLabel={t('suspensions.reinstateName', { name: item.name })}
            onPress={() => confirmReinstatement(item)}
          />
        </Card>
      )}
    />
  );
}
