import type { ReactElement } from 'react';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { type Bike, formatMakerAndModel } from '@/logic/bike';

import { BikeThumbnail } from './BikeThumbnail';

type Props = { bikes: readonly Bike[]; onChoose(bike: Bike): void };

/** One button for each bike, named by its nickname. */
export function BikeChooser({ bikes, onChoose }: Props): ReactElement {
  return (
    <ListGroup>
      {bikes.map((bike) => (
        <ListRow
          key={bike.id}
          title={bike.nickname}
          subtitle={formatMakerAndModel(bike)}
          accessibilityLabel={bike.nickname}
          leading={<BikeThumbnail bike={bike} size={56} />}
          onPress={() => onChoose(bike)}
        />
      ))}
    </ListGroup>
  );
}
