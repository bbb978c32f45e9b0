import type { check as english } from '../en/check';
import type { Translation } from '../translation';

export const check: Translation<typeof english> = {};
