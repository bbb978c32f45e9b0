import type { light as english } from '../en/light';
import type { Translation } from '../translation';

export const light: Translation<typeof english> = {
  close: '画面をタップして消灯',
  mode: 'ライトのモード',
  modes: { steady: '点灯', flashing: '点滅' },
};
