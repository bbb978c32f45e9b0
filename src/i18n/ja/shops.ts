import type { shops as english } from '../en/shops';
import type { Translation } from '../translation';

export const shops: Translation<typeof english> = {};
