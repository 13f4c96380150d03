import { SECOND_MS } from '@/domain/duration';
import { clockFace, clockMinutes } from '@/domain/focus';
import type { FocusDisplay, LockScreen } from './types';

const plainTitle = document.title;
let ticker: ReturnType<typeof setInterval> | undefined;

function titleOf(focus: FocusDisplay): string {
  if (focus.clock === 'hidden') return `${focus.label} · ${focus.title}`;
  const minutes = focus.minutesLabel.replace('#', String(clockMinutes(focus, Date.now())));
  return `${focus.clock === 'seconds' ? clockFace(focus, Date.now()) : minutes} · ${focus.title}`;
}

function show(focus: FocusDisplay | null): void {
  const retitle = () => void (document.title = focus ? titleOf(focus) : plainTitle);
  clearInterval(ticker);
  if (focus) ticker = setInterval(retitle, SECOND_MS);
  retitle();
}

export const lockScreen: LockScreen = { show: async (focus) => show(focus), release: () => show(null) };
