import type { ContentSnapshot } from '@sorrel/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SectionLabel, Text } from '@/components';
import { useServices } from '@/services/ServicesContext';

export function SnapshotCard({
  label,
  content,
}: {
  label: string;
  content: ContentSnapshot;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { photoHost } = useServices();
  return (
    <>
      <SectionLabel title={label} />
      <Card>
        {content.photoId !== undefined && (
          // Uncropped, because the moderator has to see all of it.
          <Image
            accessibilityLabel={t('case.photo')}
            source={{ uri: photoHost.getPhotoUri(content.photoId, 'full') }}
            contentFit="contain"
            style={styles.photo}
          />
        )}
        {content.title !== undefined && <Text variant="heading">{content.title}</Text>}
        {content.paragraphs.map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
