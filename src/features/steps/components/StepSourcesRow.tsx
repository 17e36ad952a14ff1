import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useDeviceState } from '@/store';

import { listStepSources, stepConnectionsState } from '../stepConnections';

export function StepSourcesRow(): ReactElement {
  const { t } = useTranslation('steps');
  const navigation = useNavigation();
  const [connections] = useDeviceState(stepConnectionsState);
  const connectedNames = listStepSources(useServices())
    .filter(({ id }) => connections[id]?.status === 'connected')
    .map(({ id }) => t(`sources.names.${id}`));
  return (
    <ListRow
      icon={Footprints}
      tone="accent"
      title={t('settings.sources')}
      subtitle={connectedNames.join(', ') || t('settings.noSource')}
      onPress={() => navigation.navigate('Steps')}
    />
  );
}
