import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import type { Tab, TabName } from '@/types/navigation';

const ICONS = {
  Home: 'home',
  Requests: 'pricetags',
  Appointments: 'calendar',
  Health: 'heart',
  Messages: 'chatbubbles',
  Inbox: 'file-tray',
  Calendar: 'calendar',
  CentreAccount: 'business',
} as const satisfies Record<TabName, string>;

interface TabBarProps extends BottomTabBarProps {
  tabs: Partial<Record<TabName, Tab>>;
}

export function TabBar({ state, navigation, insets, tabs }: TabBarProps) {
  const styles = useStyles();

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    // A list that is already showing scrolls to its top on this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          useBadgeCount={tabs[route.name as TabName]?.useBadgeCount}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps extends Pick<Tab, 'useBadgeCount'> {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, useBadgeCount = () => 0, onPress }: TabButtonProps) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const count = useBadgeCount();
  const label = t(name);
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      haptic
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t('tabWithBadge', { label, count }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.fixedContainer}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: {
    // Tabs grow from their label's width, so that "Appointments" fits a 360-point screen.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: sizes.control,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  badge: { position: 'absolute', top: -spacing.xs, left: 15, width: 40, flexDirection: 'row' },
}));
