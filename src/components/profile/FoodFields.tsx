import { type Cuisine, CUISINES, type IllustrationId, RESTRICTIONS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '@/theme';

import { useIsLargeText } from '../base/fontScale';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { FoodTile } from '../content/FoodTile';
import { SectionLabel } from '../content/SectionLabel';
import { CheckMark } from '../controls/CheckMark';
import { ChipGroup } from '../controls/ChipGroup';
import { toggleValue } from '../controls/option';
import type { ProfileFieldsProps } from './useProfileForm';

const CUISINE_ILLUSTRATIONS: Record<Cuisine, IllustrationId> = {
  american: 'hamburger',
  mexican: 'taco',
  italian: 'spaghetti',
  mediterranean: 'green_salad',
  middle_eastern: 'falafel',
  indian: 'curry_rice',
  chinese: 'dumpling',
  japanese: 'sushi',
  korean: 'cooked_rice',
  southeast_asian: 'steaming_bowl',
  west_african: 'pot_of_food',
  latin_american: 'tamale',
};

export function FoodFields({ control }: ProfileFieldsProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { t } = useTranslation(['profile', 'common']);
  const { value: cuisines = [], onChange: setCuisines } = useController({
    control,
    name: 'cuisines',
  }).field;
  const { value: restrictions = [], onChange: setRestrictions } = useController({
    control,
    name: 'restrictions',
  }).field;

  return (
    <Column>
      {/* First, so that nobody continues without having seen the allergies. */}
      <SectionLabel title={t('restrictions.label')} />
      <ChipGroup
        options={RESTRICTIONS.map((restriction) => ({
          value: restriction,
          label: t(`common:restrictions.${restriction}`),
        }))}
        values={restrictions}
        onChange={setRestrictions}
      />
      <SectionLabel title={t('cuisines.label')} />
      <Row wrap align="stretch">
        {CUISINES.map((cuisine) => {
          const isSelected = cuisines.includes(cuisine);
          return (
            <Touchable
              key={cuisine}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => setCuisines(toggleValue(cuisines, cuisine))}
              style={[styles.cuisine, isLargeText && styles.wide, isSelected && styles.selected]}
            >
              <FoodTile
                illustration={CUISINE_ILLUSTRATIONS[cuisine]}
                size={52}
                style={styles.tile}
              />
              <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
                {t(`common:cuisines.${cuisine}`)}
              </Text>
              {isSelected && (
                <View style={styles.checkMark}>
                  <CheckMark isChecked />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cuisine: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 104,
    gap: 6,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: '45%' },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  tile: { width: '100%' },
  checkMark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
