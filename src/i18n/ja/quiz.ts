import type { quiz as english } from '../en/quiz';
import type { Translation } from '../translation';

export const quiz: Translation<typeof english> = {};
