import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, PressableScale, Text } from '@/components/base';
import { createStyles, spacing } from '@/styles';

import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Map: { selected: 'map', unselected: 'map-outline' },
  Games: { selected: 'gamepad-variant', unselected: 'gamepad-variant-outline' },
  Community: { selected: 'account-group', unselected: 'account-group-outline' },
  Me: { selected: 'account', unselected: 'account-outline' },
  Moderation: { selected: 'shield-check', unselected: 'shield-check-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, 0) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name, route.params);
        };
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={t(`tabs.${name}`)}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                size={24}
                color={isSelected ? 'primary' : 'muted'}
              />
            </View>
            <Text
              variant="small"
              color={isSelected ? 'primary' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t(`tabs.${name}`)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, flexBasis: 'auto', alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
