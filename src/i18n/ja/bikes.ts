import type { bikes as english } from '../en/bikes';
import type { Translation } from '../translation';

export const bikes: Translation<typeof english> = {};
