import { system } from '@testing/phone/system';
import { blocking } from './blocking';

it('counts the websites of a stored selection', () => {
  system.selections['deep-focus'] = ['Chat', 'news.example', 'video.example'];
  expect(blocking.picked()).toEqual({ apps: 1, others: 2 });
});
