import { z } from 'zod';

import { BackupError } from '@/logic/backup';
import { timestampSchema } from '@/logic/record';
import { settingsSchema } from '@/logic/settings';

import type { Entry } from './container';

export const MANIFEST_ENTRY_NAME = 'manifest';
export const manifestSchema = z.object({ createdAt: timestampSchema, settings: settingsSchema });

/** Receives the completed fraction, from 0 to 1. A rejection cancels the operation. */
export type ReportProgress = (fraction: number) => Promise<void>;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function createJsonEntry(name: string, value: unknown): Entry {
  return { name, data: encoder.encode(JSON.stringify(value)) };
}

export function parseJsonEntry<T>({ name, data }: Entry, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(decoder.decode(data)));
  } catch (error) {
    throw new BackupError('damaged', `Entry ${name} is invalid: ${String(error)}`);
  }
}

/** Runs `steps` in order, and reports progress after each. */
export async function runSteps(
  steps: readonly (() => Promise<void>)[],
  reportProgress: ReportProgress,
): Promise<void> {
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    await reportProgress((index + 1) / steps.length);
  }
}
