import type { CatalogSource } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, ErrorState, Row, Screen, SkeletonList, Text } from '@/components';
import { formatNumber } from '@/locales/format';
import { useCatalogSourcesQuery } from '@/store/catalog';

function SourceCard({ source }: { source: CatalogSource }): ReactElement {
  const { t } = useTranslation('settings');
  const { name, release, license, attribution, foodCount } = source;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="rowTitle" role="heading">
          {name}
        </Text>
        <Text variant="supporting" selectable>
          {attribution}
        </Text>
      </Column>
      <Row wrap gap="xs">
        <Badge
          label={t('sources.foodCount', {
            count: foodCount,
            formattedCount: formatNumber(foodCount),
          })}
        />
        <Badge tone="neutral" label={release} />
        <Badge tone="neutral" label={license} />
      </Row>
    </Card>
  );
}

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: sources, isFetching, refetch } = useCatalogSourcesQuery();
  return (
    <Screen title={t('sources.title')}>
      <Text color="textSecondary">{t('sources.introduction')}</Text>
      {sources?.map((source) => <SourceCard key={source.id} source={source} />) ??
        (isFetching ? <SkeletonList /> : <ErrorState onRetry={refetch} />)}
      <Card>
        <Column gap="xs">
          <Text variant="rowTitle" role="heading">
            {t('sources.artworkTitle')}
          </Text>
          <Text variant="supporting">{t('sources.artwork')}</Text>
        </Column>
      </Card>
    </Screen>
  );
}
