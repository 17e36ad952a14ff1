import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, playImpactHaptic, Text, Touchable, useToastAnchor } from '@/components';
import { useCheckIn } from '@/features/progress/hooks/useCheckIn';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { useOpenAddFood } from './addFoodRequest';

const ADD_BUTTON_SIZE = 58;
const ADD_BUTTON_OVERHANG = 12;

const TABS = {
  Today: { icon: Sun, labelKey: 'tabs.today' },
  Plan: { icon: CalendarDays, labelKey: 'tabs.plan' },
  Progress: { icon: ChartLine, labelKey: 'tabs.progress' },
  Connect: { icon: UsersRound, labelKey: 'tabs.connect' },
} as const;

type TabName = keyof typeof TABS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  /** Describes what awaits the member in the tab, which then shows a dot. */
  notice?: string;
  onPress: () => void;
}

function TabButton({ name, isSelected, notice, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { icon, labelKey } = TABS[name];
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      accessibilityHint={notice}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon icon={icon} size={24} color={color} strokeWidth={isSelected ? 2.1 : undefined} />
        {notice !== undefined && <View style={styles.dot} />}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['common', 'progress']);
  const openAddFood = useOpenAddFood();
  const isCheckInDue = useCheckIn()?.isDue;
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [height, setHeight] = useState(0);
  useToastAnchor(height, height);

  const tabButtons = state.routes.map((route, routeIndex) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={routeIndex === state.index}
      notice={route.name === 'Progress' && isCheckInDue ? t('progress:checkIn.ready') : undefined}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
      }}
    />
  ));
  const middleIndex = Math.ceil(tabButtons.length / 2);

  // The container includes the overhang, because Android ignores touches outside a parent.
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height);
        reportHeight?.(layout.height);
      }}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) },
      ]}
    >
      <View style={styles.surface} />
      <View style={styles.side}>{tabButtons.slice(0, middleIndex)}</View>
      <Touchable
        aria-label={t('tabs.addFood')}
        style={styles.addButton}
        onPress={() => {
          playImpactHaptic();
          openAddFood({});
        }}
      >
        <Icon icon={Plus} size={26} color="onPrimary" strokeWidth={2.25} />
      </Touchable>
      <View style={styles.side}>{tabButtons.slice(middleIndex)}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  surface: {
    position: 'absolute',
    top: ADD_BUTTON_OVERHANG,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 20px -4px ${colors.shadow}`,
  },
  side: { flex: 1, flexDirection: 'row', marginTop: ADD_BUTTON_OVERHANG },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.control, paddingTop: 10 },
  dot: {
    position: 'absolute',
    top: -2,
    right: -4,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 11 },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
