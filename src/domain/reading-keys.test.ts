import { expect, it } from 'vitest';
import { commandOf, pageActionOf } from './reading-keys';

const press = (key, held = {}) => ({ key, shift: false, command: false, repeat: false, ...held });

it('goes forward on Space and back on Shift+Space', () => {
  expect(pageActionOf(press(' '))).toBe('forward');
  expect(pageActionOf(press(' ', { shift: true }))).toBe('backward');
});

it('knows a sign that the keyboard types with Shift', () => {
  expect(commandOf(press('/', { shift: true }))).toBe('search');
  expect(pageActionOf(press('+', { shift: true }))).toBe('zoomIn');
});

it('leaves the browser its own shortcuts, except the search', () => {
  expect(commandOf(press('c', { command: true }))).toBeUndefined();
  expect(pageActionOf(press('-', { command: true }))).toBeUndefined();
  expect(commandOf(press('f', { command: true }))).toBe('search');
});

it('gives a held key’s command only once', () => {
  expect(commandOf(press('b', { repeat: true }))).toBeUndefined();
});
