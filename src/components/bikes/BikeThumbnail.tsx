import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import type { Bike } from '@/logic/bike';
import { colors, radius } from '@/theme/tokens';

import { BikeDrawing } from './BikeDrawing';

type Props = { bike: Bike; size: number };

/** The bike's first photo, or a drawing in its colour. */
export function BikeThumbnail({ bike, size }: Props): ReactElement {
  const [photoName] = bike.photoNames;
  const frameStyle = [styles.frame, { width: size, height: size }];
  if (photoName) return <Photo name={photoName} style={frameStyle} />;
  return (
    <View style={[frameStyle, styles.drawing]}>
      <BikeDrawing colour={bike.colour} width={size * 0.84} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.sm },
  drawing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tabPill },
});
