import type { alarm as english } from '../en/alarm';
import type { Translation } from '../translation';

export const alarm: Translation<typeof english> = {};
