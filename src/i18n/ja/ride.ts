import type { ride as english } from '../en/ride';
import type { Translation } from '../translation';

export const ride: Translation<typeof english> = {};
