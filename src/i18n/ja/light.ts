import type { light as english } from '../en/light';
import type { Translation } from '../translation';

export const light: Translation<typeof english> = {};
