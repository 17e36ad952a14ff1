import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Screen, Text } from '@/components';
import type { legal } from '@/locales/en';

export function LegalDocumentScreen({
  route,
}: StaticScreenProps<{ documentId: keyof typeof legal }>): ReactElement {
  const { t } = useTranslation('legal');
  const { title, summary, sections } = t(route.params.documentId, { returnObjects: true });
  return (
    <Screen title={title}>
      <Card tone="primary">
        <Text weight="medium">{summary}</Text>
      </Card>
      {sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Text variant="rowTitle" role="heading">
            {heading}
          </Text>
          <Text color="textSecondary" selectable>
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
