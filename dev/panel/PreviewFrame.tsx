import type { ReactElement, ReactNode } from 'react';

import type { Preview } from '../preview/createPreview';

type Props = { preview: Preview; children: ReactNode };

export function PreviewFrame({ children }: Props): ReactElement {
  return <>{children}</>;
}
