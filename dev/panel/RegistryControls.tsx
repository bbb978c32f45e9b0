import type { ReactElement } from 'react';

import type { Preview } from '../preview/createPreview';

type Props = { preview: Preview };

export function RegistryControls(_props: Props): ReactElement | null {
  return null;
}
