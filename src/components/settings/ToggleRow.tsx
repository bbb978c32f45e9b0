import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius } from '@/theme/tokens';

type Props = { label: string; icon: IconName; isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch, because a native one is under the 48 pt target size. */
export function ToggleRow({ label, icon, isOn, onChange }: Props): ReactElement {
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb}>
        {isOn && <Icon name="checkmark-sharp" size={16} color={colors.primaryDark} />}
      </View>
    </View>
  );
  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListRow
        title={label}
        leading={<Icon name={icon} size={22} tone="accent" />}
        trailing={toggle}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.placeholder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
