import { type ReactElement, useEffect, useReducer } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MAX_RIDE_COUNT } from '@/logic/ride';
import type { LocationAccess } from '@/services/location';
import { spacing } from '@/theme/tokens';

import type { Preview } from '../preview/createPreview';
import { RIDE_PROFILES, type RideProfileName } from '../simulation/rideProfiles';
import { ChoiceControl } from './ChoiceControl';
import { RegistryControls } from './RegistryControls';

const PROFILE_NAMES = Object.keys(RIDE_PROFILES) as RideProfileName[];
const ACCESS_VALUES: LocationAccess[] = [
  'granted',
  'undetermined',
  'denied',
  'approximate',
  'disabled',
];
const POLL_INTERVAL_MS = 250;

type Props = { preview: Preview };

export function ControlPanel({ preview }: Props): ReactElement {
  const { ridePlayer, samples, stores } = preview;
  const { location, network, thermal, keyValueStore, links } = preview.services;

  // The stand-ins are plain mutable objects, so the panel polls them.
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(render, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function setAccess(access: LocationAccess): void {
    Object.assign(location, { access });
    void stores.locationAccess.refresh();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ChoiceControl
        label="Simulated ride"
        values={PROFILE_NAMES}
        selectedValue={ridePlayer.profileName}
        onSelect={(profileName) => Object.assign(ridePlayer, { profileName })}
      />
      <ChoiceControl
        label="Playback rate"
        values={[1, 5, 20, 60]}
        selectedValue={ridePlayer.playbackRate}
        onSelect={(playbackRate) => Object.assign(ridePlayer, { playbackRate })}
      />
      <ChoiceControl
        label="Location permission"
        values={ACCESS_VALUES}
        selectedValue={location.access}
        onSelect={setAccess}
      />
      <ChoiceControl
        label="Connectivity"
        values={['online', 'offline']}
        selectedValue={network.isOnline() ? 'online' : 'offline'}
        onSelect={(value) => network.setOnline(value === 'online')}
      />
      <ChoiceControl
        label="Thermal state"
        values={['nominal', 'serious', 'critical']}
        selectedValue={thermal.state}
        onSelect={(state) => Object.assign(thermal, { state })}
      />
      <ChoiceControl
        label="Storage"
        values={['available', 'full']}
        selectedValue={keyValueStore.isFull ? 'full' : 'available'}
        onSelect={(value) => Object.assign(keyValueStore, { isFull: value === 'full' })}
      />
      <RegistryControls preview={preview} />
      <ChoiceControl
        label="Load sample data"
        values={['everything', `${MAX_RIDE_COUNT} rides`]}
        onSelect={(value) =>
          value === 'everything' ? samples.loadAll() : samples.loadRides(MAX_RIDE_COUNT)
        }
      />
      <AppText variant="caption" tone="secondary">
        Calls and app links are not opened. Last one: {links.openedUrls.at(-1) ?? 'none'}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
