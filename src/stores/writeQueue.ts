import type { i18n } from 'i18next';

import type { DialogStore } from './dialogStore';
import { createSerialQueue } from './serialQueue';

/**
 * Runs an idempotent `write` after all earlier ones. On failure it offers the rider Retry.
 * Resolves to true once the write has succeeded, or to false if the rider cancels.
 * `write` must not await another `RunWrite` call, which would deadlock the queue.
 */
export type RunWrite = (write: () => Promise<void>) => Promise<boolean>;

export function createWriteQueue(dialogs: DialogStore, { t }: i18n): RunWrite {
  const enqueue = createSerialQueue();

  async function writeWithRetry(write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch {
      const shouldRetry = await dialogs.confirm({
        title: t('common.writeFailed.title'),
        message: t('common.writeFailed.message'),
        confirmLabel: t('common.retry'),
      });
      return shouldRetry && writeWithRetry(write);
    }
  }

  return (write) => enqueue(() => writeWithRetry(write));
}
