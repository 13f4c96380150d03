import { SECOND_MS } from '@/domain/duration';
import { clockFace } from '@/domain/focus';
import type { LockScreen } from './types';

const plainTitle = document.title;
let ticker: ReturnType<typeof setInterval> | undefined;

export const lockScreen: LockScreen = {
  async show(focus) {
    const retitle = () => {
      document.title = focus ? `${clockFace(focus, Date.now())} · ${focus.title}` : plainTitle;
    };
    clearInterval(ticker);
    if (focus) ticker = setInterval(retitle, SECOND_MS);
    retitle();
  },
};
