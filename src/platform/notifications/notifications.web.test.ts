import { expect, it, onTestFinished, vi } from 'vitest';
import { notifications } from './notifications.web';

it('shows a notice once, though it is planned again in the moment that it falls due', async () => {
  const shown = [];
  vi.useFakeTimers();
  vi.stubGlobal(
    'Notification',
    class {
      static permission = 'granted';
      constructor(title) {
        shown.push(title);
      }
    },
  );
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
  notifications.attach({ isReading: () => false, onTap() {} });
  const groups = [{ kind: 'focus', notices: [{ key: 'a', at: Date.now() + 1000, title: 'Done' }] }];

  await notifications.replace(groups);
  vi.advanceTimersByTime(1000);
  await notifications.replace(groups);
  expect(shown).toEqual(['Done']);
});
