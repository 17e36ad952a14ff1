import type { Aisle } from '@sorrel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Carrot from 'lucide-react-native/icons/carrot';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Droplet from 'lucide-react-native/icons/droplet';
import Fish from 'lucide-react-native/icons/fish';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components';
import { spacing, type Tone } from '@/theme';

const AISLE_APPEARANCE: Record<Aisle, { icon: LucideIcon; tone: Tone }> = {
  produce: { icon: Carrot, tone: 'carbs' },
  meat_fish: { icon: Fish, tone: 'accent' },
  dairy_eggs: { icon: Milk, tone: 'protein' },
  bakery: { icon: Croissant, tone: 'accent' },
  grains_pulses: { icon: Wheat, tone: 'fat' },
  canned: { icon: Cylinder, tone: 'primary' },
  frozen: { icon: Snowflake, tone: 'water' },
  nuts_dried_fruit: { icon: Nut, tone: 'accent' },
  oils_sauces: { icon: Droplet, tone: 'fat' },
  baking: { icon: Cookie, tone: 'accent' },
  spices: { icon: Leaf, tone: 'carbs' },
  drinks: { icon: CupSoda, tone: 'water' },
  other: { icon: ShoppingBasket, tone: 'primary' },
};

export function AisleLabel({ aisle }: { aisle: Aisle }): ReactElement {
  const { t } = useTranslation('grocery');
  return (
    <View style={styles.label}>
      <SectionLabel title={t(`aisles.${aisle}`)} {...AISLE_APPEARANCE[aisle]} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
