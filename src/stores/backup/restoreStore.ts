import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { assertBackupSize, type BackupDefect, BackupError, type Inventory } from '@/logic/backup';
import { planRestore, type RestoreChoices, type RestorePlan } from '@/logic/restorePlan';
import type { BackupReader } from '@/services/backupFiles';
import { type Backup, readBackup } from '@/storage/backup/readBackup';
import { commitRestore } from '@/storage/backup/restoreBackup';

import type { RideCompletionStore } from '../ride/rideCompletionStore';
import type { RideRecorder } from '../ride/rideRecorder';
import { createSerialQueue } from '../serialQueue';
import type { StoreContext } from '../storeContext';
import type { PhoneData } from './phoneData';
import { createProgressReporter } from './progressReporter';

/** After `reload` the restore is committed, but not yet visible. The others change nothing. */
export type RestoreFailure = BackupDefect | 'read' | 'write' | 'reload' | 'rideInProgress';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'picking' }
  | { status: 'verifying' | 'restoring'; fraction: number }
  | { status: 'preview'; backup: Backup; phone: Inventory }
  | { status: 'restored'; plan: RestorePlan }
  | { status: 'failed'; failure: RestoreFailure };

export type RestoreStore = StoreApi<RestoreState> & {
  /** Opens the document picker and verifies the selected file. Changes no stored data. */
  pickFile(): Promise<void>;
  /** Merges the previewed backup into the phone's data. */
  restore(choices: RestoreChoices): Promise<void>;
  /** Cancels any verification and returns to `idle`. A running restore still completes. */
  reset(): void;
};

type Dependencies = {
  phoneData: PhoneData;
  rideRecorder: RideRecorder;
  rideCompletion: RideCompletionStore;
};

export function createRestoreStore(
  { services, database, runWrite }: StoreContext,
  { phoneData, rideRecorder, rideCompletion }: Dependencies,
): RestoreStore {
  const { backupFiles, clock, photos } = services;
  const store = createStore<RestoreState>(() => ({ status: 'idle' }));
  // Every use of `reader` is queued, so that it never closes during a read.
  const enqueue = createSerialQueue();
  let reader: BackupReader | null = null;
  let controller = new AbortController();

  function publishState(state: RestoreState, signal: AbortSignal): void {
    if (!signal.aborted) store.setState(state, true);
  }

  /** Saving a ride uses the pending removal list, which is also a restore's rollback list. */
  function isRideInProgress(): boolean {
    return rideRecorder.getState().status !== 'idle' || !!rideCompletion.getState().unsavedRide;
  }

  async function closeReader(): Promise<void> {
    const openReader = reader;
    reader = null;
    openReader?.close();
  }

  async function verifyPickedFile(signal: AbortSignal): Promise<RestoreState> {
    if (isRideInProgress()) return { status: 'failed', failure: 'rideInProgress' };
    try {
      const file = await backupFiles.pick();
      if (!file) return { status: 'idle' };
      assertBackupSize(file.byteCount ?? 0);
      const publishProgress = (fraction: number): void =>
        publishState({ status: 'verifying', fraction }, signal);
      publishProgress(0);
      reader = await file.open();
      const backup = await readBackup(
        reader,
        createProgressReporter(clock, publishProgress, signal),
      );
      return { status: 'preview', backup, phone: await phoneData.getInventory() };
    } catch (error) {
      return { status: 'failed', failure: error instanceof BackupError ? error.defect : 'read' };
    }
  }

  async function mergeBackup(
    backup: Backup,
    choices: RestoreChoices,
    signal: AbortSignal,
  ): Promise<RestoreState> {
    if (isRideInProgress()) return { status: 'failed', failure: 'rideInProgress' };
    const reportProgress = createProgressReporter(clock, (fraction) =>
      publishState({ status: 'restoring', fraction }, signal),
    );
    let plan: RestorePlan;
    try {
      // This settles any pending removal, so the plan is made again from what then remains.
      await phoneData.load();
      plan = planRestore(await phoneData.getInventory(), backup.inventory, choices);
      await commitRestore(backup, { database, photos, plan, reportProgress });
    } catch (error) {
      return { status: 'failed', failure: error instanceof BackupError ? error.defect : 'write' };
    }
    try {
      await phoneData.load();
      return { status: 'restored', plan };
    } catch {
      return { status: 'failed', failure: 'reload' };
    }
  }

  /** Holds the write queue during `task`, which must not reject. */
  function runExclusively<T>(task: () => Promise<T>): Promise<T> {
    return new Promise((resolve) => void runWrite(async () => resolve(await task())));
  }

  /** Shows `initialState`, runs `step`, and shows its result. Only a preview keeps the file open. */
  async function runStep(
    initialState: RestoreState,
    step: (signal: AbortSignal) => Promise<RestoreState>,
  ): Promise<void> {
    const { signal } = controller;
    publishState(initialState, signal);
    await enqueue(async () => {
      const state = await step(signal);
      if (state.status !== 'preview') await closeReader().catch(noop);
      publishState(state, signal);
    });
  }

  return {
    ...store,
    async pickFile() {
      const { status } = store.getState();
      if (status === 'idle' || status === 'failed')
        await runStep({ status: 'picking' }, verifyPickedFile);
    },
    async restore(choices) {
      const state = store.getState();
      if (state.status !== 'preview') return;
      await runStep({ status: 'restoring', fraction: 0 }, (signal) =>
        runExclusively(() => mergeBackup(state.backup, choices, signal)),
      );
    },
    reset() {
      controller.abort();
      controller = new AbortController();
      store.setState({ status: 'idle' }, true);
      // A copy that cannot be deleted now is replaced by the next one.
      enqueue(closeReader).catch(noop);
    },
  };
}
