import type { ride as english } from '../en/ride';
import type { Translation } from '../translation';

export const ride: Translation<typeof english> = {
  notification: { title: '走行を記録中', body: '速度が出すぎたらお知らせします。' },
};
