import type { insurance as english } from '../en/insurance';
import type { Translation } from '../translation';

export const insurance: Translation<typeof english> = {};
