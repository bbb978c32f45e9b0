import { type Dispatch, type SetStateAction, useState } from 'react';

import { DEFAULT_ZOOM, type ShopMapViewProps } from '@/services/shopMap';

import { type Camera, createCamera, panCamera } from './projection';

type Targets = Pick<ShopMapViewProps, 'center' | 'selectedShop' | 'coveredHeight'>;

/** Returns camera state that follows changes of `targets` as `ShopMapViewProps` specifies. */
export function useCamera(targets: Targets): [Camera, Dispatch<SetStateAction<Camera>>] {
  const { center, selectedShop, coveredHeight } = targets;
  const [camera, setCamera] = useState(() => createCamera(center, DEFAULT_ZOOM));
  const [previous, setPrevious] = useState(targets);

  if (center !== previous.center) {
    setPrevious(targets);
    setCamera(createCamera(center, DEFAULT_ZOOM));
  } else if (selectedShop !== previous.selectedShop || coveredHeight !== previous.coveredHeight) {
    setPrevious(targets);
    if (selectedShop) {
      const shopCamera = createCamera(selectedShop, camera.zoom);
      setCamera(panCamera(shopCamera, { x: 0, y: -coveredHeight / 2 }));
    }
  }

  return [camera, setCamera];
}
