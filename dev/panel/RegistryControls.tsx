import { type ReactElement, useState } from 'react';

import type { Preview } from '../preview/createPreview';
import { REGISTRY_MODES, type RegistryMode } from '../registry/replies';
import { ChoiceControl } from './ChoiceControl';

const TILE_MODES = ['working', 'failing'] as const;

type Props = { preview: Preview };

export function RegistryControls({ preview }: Props): ReactElement {
  const { shopMap, shopRegistry } = preview.services;
  const [registryMode, setRegistryMode] = useState(shopRegistry.mode);
  const [isMapFailing, setIsMapFailing] = useState(shopMap.isFailing);

  function selectRegistryMode(mode: RegistryMode): void {
    Object.assign(shopRegistry, { mode });
    setRegistryMode(mode);
  }

  function selectTileMode(tileMode: (typeof TILE_MODES)[number]): void {
    const isFailing = tileMode === 'failing';
    Object.assign(shopMap, { isFailing });
    setIsMapFailing(isFailing);
  }

  return (
    <>
      <ChoiceControl
        label="Shop registry (next refresh)"
        values={REGISTRY_MODES}
        selectedValue={registryMode}
        onSelect={selectRegistryMode}
      />
      <ChoiceControl
        label="Map tiles (next time the map opens)"
        values={TILE_MODES}
        selectedValue={isMapFailing ? 'failing' : 'working'}
        onSelect={selectTileMode}
      />
    </>
  );
}
