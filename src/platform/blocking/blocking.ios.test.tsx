import { passTime, setClock, system } from '@testing/phone/system';
import { MINUTE_MS } from '@/domain/duration';
import { blocking } from './blocking';

it('counts the websites of a stored selection', () => {
  system.selections['deep-focus'] = ['Chat', 'news.example', 'video.example'];
  expect(blocking.picked()).toEqual({ apps: 1, others: 2 });
});

it.each(['gregory', 'japanese'])(
  'lifts a block past midnight on a phone with the calendar %s',
  async (calendar) => {
    setClock(new Date(2027, 2, 9, 23, 55));
    Object.assign(system, { calendar, screenTimeAccess: 2, selections: { 'deep-focus': ['Chat'] } });
    await blocking.enforce({
      focusId: 'f',
      endsAt: Date.now() + 10 * MINUTE_MS,
      shield: {},
      colors: {},
      offer: {},
    });
    passTime(9 * MINUTE_MS);
    expect(system.blocked).toEqual(['Chat']);
    passTime(MINUTE_MS);
    expect(system.blocked).toEqual([]);
    jest.restoreAllMocks();
  },
);
