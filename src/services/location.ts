import type { Fix } from '@/logic/geo';

/** `disabled` means that location is off for the whole phone. */
export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'disabled' | 'granted';

/** The text of Android's foreground-service notification. */
export type TrackingNotification = { title: string; body: string };

export type Location = {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt where the OS still allows it. */
  requestAccess(): Promise<LocationAccess>;
  /** Returns null without access, or when no fix arrives before the timeout. Never prompts. */
  getCurrentFix(): Promise<Fix | null>;
  /** Starts delivering fixes to the handler that the entry point registered. */
  startTracking(notification: TrackingNotification): Promise<void>;
  /** Resolves even if tracking is not running. */
  stopTracking(): Promise<void>;
};
