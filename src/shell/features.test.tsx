import { reader } from '@/features/reader';
import { FEATURES, LAUNCH_ORDER, LAYER_ORDER, SETTINGS_ORDER } from './features';

it.each([
  ['launchRoute', LAUNCH_ORDER],
  ['layer', [reader, ...LAYER_ORDER]],
  ['settings', SETTINGS_ORDER],
])('gives a place to every feature that has a %s', (part, order) => {
  expect(new Set(order)).toEqual(new Set(FEATURES.filter((feature) => feature[part])));
});
