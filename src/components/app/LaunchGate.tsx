import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { useStores } from '@/hooks/appContext';

type Props = { children: ReactNode };

/** Renders `children` once the stored data has loaded, so that a failed read never looks empty. */
export function LaunchGate({ children }: Props): ReactNode {
  const { t } = useTranslation();
  const { launch } = useStores();
  const status = useStore(launch, (state) => state.status);

  useEffect(() => void launch.run(), [launch]);

  if (status === 'ready') return children;
  return (
    <Screen>
      {status === 'loading' && <LoadingState />}
      {status === 'newerFormat' && (
        <EmptyState
          pose="thinking"
          title={t('common.newerFormat.title')}
          message={t('common.newerFormat.message')}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          pose="worried"
          title={t('common.launchFailed.title')}
          message={t('common.launchFailed.message')}
        >
          <Button label={t('common.retry')} onPress={launch.run} />
        </EmptyState>
      )}
    </Screen>
  );
}
