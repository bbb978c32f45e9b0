import { noop } from 'es-toolkit/function';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackupError, countItems, getBackupFileName, type ItemCounts } from '@/logic/backup';
import { toCalendarDate, toTimestamp } from '@/logic/time';
import { writeBackup } from '@/storage/backup/writeBackup';

import { createSerialQueue } from '../serialQueue';
import type { StoreContext } from '../storeContext';
import type { PhoneData } from './phoneData';
import { createProgressReporter } from './progressReporter';

export type ExportedFile = { fileName: string; byteCount: number; counts: ItemCounts };

export type ExportState =
  | { status: 'idle' }
  | { status: 'writing'; fraction: number }
  | { status: 'sharing' | 'ready'; file: ExportedFile }
  | { status: 'failed'; failure: 'oversized' | 'write' | 'share' };

export type ExportStore = StoreApi<ExportState> & {
  /** Writes the backup file, then opens the share sheet. */
  start(): Promise<void>;
  shareAgain(): Promise<void>;
  /** Cancels any export in progress and returns to `idle`. */
  reset(): void;
};

export function createExportStore(
  { services, database }: StoreContext,
  phoneData: PhoneData,
): ExportStore {
  const { backupFiles, clock, photos } = services;
  const store = createStore<ExportState>(() => ({ status: 'idle' }));
  // A cancelled export must delete its partial file before the next export creates one.
  const enqueue = createSerialQueue();
  let controller = new AbortController();

  function publishState(state: ExportState, signal: AbortSignal): void {
    if (!signal.aborted) store.setState(state, true);
  }

  async function writeFile(signal: AbortSignal): Promise<ExportedFile> {
    const nowMs = clock.now();
    const fileName = getBackupFileName(toCalendarDate(nowMs, clock.getUtcOffsetMinutes(nowMs)));
    const inventory = await phoneData.getInventory();
    const reportProgress = createProgressReporter(
      clock,
      (fraction) => publishState({ status: 'writing', fraction }, signal),
      signal,
    );
    const writer = await backupFiles.create(fileName);
    try {
      const createdAt = toTimestamp(nowMs);
      const options = { database, photos, inventory, createdAt, reportProgress };
      const byteCount = await writeBackup(writer, options);
      return { fileName, byteCount, counts: countItems(inventory) };
    } finally {
      writer.close();
    }
  }

  async function shareFile(file: ExportedFile, signal: AbortSignal): Promise<void> {
    publishState({ status: 'sharing', file }, signal);
    try {
      await backupFiles.share(file.fileName);
      publishState({ status: 'ready', file }, signal);
    } catch {
      publishState({ status: 'failed', failure: 'share' }, signal);
    }
  }

  async function exportBackup(signal: AbortSignal): Promise<void> {
    try {
      const file = await writeFile(signal);
      if (!signal.aborted) await shareFile(file, signal);
    } catch (error) {
      await backupFiles.removeCreated().catch(noop);
      const isOversized = error instanceof BackupError && error.defect === 'oversized';
      publishState({ status: 'failed', failure: isOversized ? 'oversized' : 'write' }, signal);
    }
  }

  return {
    ...store,
    async start() {
      const { status } = store.getState();
      if (status !== 'idle' && status !== 'failed') return;
      const { signal } = controller;
      publishState({ status: 'writing', fraction: 0 }, signal);
      await enqueue(() => exportBackup(signal));
    },
    async shareAgain() {
      const state = store.getState();
      if (state.status === 'ready') await shareFile(state.file, controller.signal);
    },
    reset() {
      controller.abort();
      controller = new AbortController();
      store.setState({ status: 'idle' }, true);
    },
  };
}
