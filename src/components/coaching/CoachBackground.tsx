import type { CoachApplication } from '@sorrel/domain';
import Award from 'lucide-react-native/icons/award';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../base/Stack';
import { Text } from '../base/Text';
import { ListGroup } from '../content/ListGroup';
import { ListRow } from '../content/ListRow';
import { FoodTags } from './FoodTags';
import { formatLanguages } from './formatCoaching';

/** The bio, cuisines, credentials and languages, as members and moderators read them. */
export function CoachBackground({ coach }: { coach: CoachApplication }): ReactElement {
  const { t } = useTranslation('coaching');
  return (
    <ListGroup title={t('profile.about')}>
      <Column style={{ paddingVertical: 14 }}>
        <Text>{coach.bio}</Text>
        <FoodTags cuisines={coach.cuisines} diets={coach.specialties} />
      </Column>
      <ListRow
        icon={Award}
        tone="fat"
        title={t('profile.credentials')}
        subtitle={coach.credentials}
      />
      <ListRow
        icon={Languages}
        tone="protein"
        title={t('profile.languages')}
        subtitle={formatLanguages(coach)}
      />
    </ListGroup>
  );
}
