import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { InsuranceVideo } from '@/data/insuranceVideos';
import { radius } from '@/theme/tokens';

const POSTERS: Record<InsuranceVideo['id'], number> = {
  liability: require('@assets/images/posters/liability.png'),
  'existing-cover': require('@assets/images/posters/existing-cover.png'),
  'ts-mark': require('@assets/images/posters/ts-mark.png'),
};

type Props = { video: InsuranceVideo };

/** Decorative, and bundled so that it shows offline. */
export function VideoPoster({ video }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Image source={POSTERS[video.id]} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, overflow: 'hidden', borderRadius: radius.md },
  image: { width: '100%', height: '100%' },
});
