import { type ReactElement, type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { useServices } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { BackupFrame } from './BackupFrame';

type Props = {
  outcome: 'success' | 'error';
  title: string;
  message?: string;
  children?: ReactNode;
  footer: ReactNode;
};

export function ResultStep({ outcome, title, message, children, footer }: Props): ReactElement {
  const { haptics } = useServices();
  useAnnouncement(title);
  useEffect(() => void haptics.play(outcome), [haptics, outcome]);

  return (
    <BackupFrame footer={footer}>
      <EmptyState
        pose={outcome === 'success' ? 'cheering' : 'worried'}
        title={title}
        message={message}
      />
      {children}
    </BackupFrame>
  );
}
