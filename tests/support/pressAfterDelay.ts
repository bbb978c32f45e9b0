import { DOUBLE_TAP_INTERVAL_MS } from '@/components/common/DoubleTapGuard';

import { advanceTimers, press } from './renderApp';

/** Presses the button `name` too long after the previous press to be part of a double tap. */
export async function pressAfterDelay(name) {
  await advanceTimers(DOUBLE_TAP_INTERVAL_MS);
  await press(name);
}
