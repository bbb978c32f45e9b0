import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export function AlarmFrame({ children }: Props): ReactNode {
  return children;
}
