import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/theme/tokens';

const TABS = [
  { routeName: 'index', labelKey: 'ride', icon: 'bicycle' },
  { routeName: 'check', labelKey: 'check', icon: 'construct' },
  { routeName: 'shops', labelKey: 'shops', icon: 'map' },
  { routeName: 'learn', labelKey: 'learn', icon: 'school' },
  { routeName: 'bikes', labelKey: 'bikes', icon: 'id-card' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={isSelected ? colors.pastelText : colors.white}
              />
            </View>
            <AppText
              variant="label"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm + 2,
  },
  selectedPill: { backgroundColor: colors.tabPill },
  label: { fontSize: 11.5 },
});
