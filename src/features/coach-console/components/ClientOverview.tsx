import type { ClientDetail } from '@sorrel/domain';
import Globe from 'lucide-react-native/icons/globe';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, MacroChips } from '@/components';
import { formatKcal } from '@/locales/format';

export function ClientOverview({ client }: { client: ClientDetail }): ReactElement {
  const { t } = useTranslation(['coachConsole', 'common']);
  const { targets, goal } = client;
  const restrictions = client.restrictions.map((id) => t(`common:restrictions.${id}`)).join(', ');
  const cuisines = client.cuisines.map((id) => t(`common:cuisines.${id}`)).join(', ');
  return (
    <ListGroup>
      <ListRow
        icon={Target}
        title={
          targets
            ? t('client.kcalTarget', { kcal: formatKcal(targets.kcalTarget) })
            : t('client.targets')
        }
        subtitle={goal ? t(`client.goals.${goal}`) : t('client.noTargets')}
      >
        {targets && (
          <MacroChips
            nutrients={{
              kcal: targets.kcalTarget,
              protein: targets.proteinG,
              carbs: targets.carbG,
              fat: targets.fatG,
            }}
          />
        )}
      </ListRow>
      <ListRow
        icon={ShieldAlert}
        tone={restrictions ? 'accent' : 'neutral'}
        title={t('client.restrictions')}
        subtitle={restrictions || t('client.noRestrictions')}
      />
      <ListRow
        icon={Globe}
        tone="protein"
        title={t('client.cuisines')}
        subtitle={cuisines || t('client.anyCuisine')}
      />
    </ListGroup>
  );
}
