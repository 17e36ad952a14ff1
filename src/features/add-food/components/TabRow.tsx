import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, playSelectionHaptic, Row, Text, Touchable } from '@/components';
import type { AddFoodTabId } from '@/components/food';
import { createStyles, radius, sizes, spacing } from '@/theme';

import type { TabComponents } from '../tabs';

const TABS = [
  { id: 'photo', icon: Camera },
  { id: 'search', icon: Search },
  { id: 'restaurants', icon: Store },
  { id: 'barcode', icon: ScanBarcode },
  { id: 'recipes', icon: BookOpen },
] as const;

interface TabRowProps {
  tabComponents: TabComponents;
  selectedId: AddFoodTabId;
  onSelect: (tabId: AddFoodTabId) => void;
}

export function TabRow({ tabComponents, selectedId, onSelect }: TabRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('addFood');
  return (
    <Row role="tablist" gap="none" style={styles.row}>
      {TABS.filter(({ id }) => id in tabComponents).map(({ id, icon }) => {
        const isSelected = id === selectedId;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => {
              playSelectionHaptic();
              onSelect(id);
            }}
          >
            <Icon icon={icon} size={22} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${id}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
