import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/common/Dialog';
import { useStores } from '@/hooks/appContext';

export function DialogHost(): ReactElement | null {
  const { dialogs } = useStores();
  const request = useStore(dialogs, (state) => state.requests[0]);
  if (!request) return null;
  return (
    <Dialog request={request} onAnswer={(isConfirmed) => dialogs.answer(request, isConfirmed)} />
  );
}
