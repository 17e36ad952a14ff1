import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

import { SupportRow } from './SupportRow';

const DOCUMENTS = [
  { documentId: 'health', icon: HeartPulse },
  { documentId: 'privacy', icon: Lock },
  { documentId: 'terms', icon: FileText },
] as const;

export function AboutGroup(): ReactElement {
  const { t } = useTranslation(['settings', 'legal']);
  const navigation = useNavigation();
  return (
    <ListGroup title={t('groups.about')}>
      <SupportRow />
      <ListRow
        icon={Database}
        tone="neutral"
        title={t('sources.title')}
        onPress={() => navigation.navigate('DataSources')}
      />
      {DOCUMENTS.map(({ documentId, icon }) => (
        <ListRow
          key={documentId}
          icon={icon}
          tone="neutral"
          title={t(`legal:${documentId}.title`)}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
        />
      ))}
    </ListGroup>
  );
}
