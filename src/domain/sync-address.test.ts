import { expect, it } from 'vitest';
import { checkAddress } from './sync-address';

it.each([
  [' cloud.example.org/dav/ ', { url: 'https://cloud.example.org/dav' }],
  ['http://192.168.1.4:8080', { url: 'http://192.168.1.4:8080' }],
  ['http://nas.local/books', { url: 'http://nas.local/books' }],
  ['http://[::1]:80', { url: 'http://[::1]' }],
  ['http://cloud.example.org', { problem: 'insecure' }],
  ['http://192.168.1.4.example.org', { problem: 'insecure' }],
  ['http://172.32.0.1', { problem: 'insecure' }],
  ['ftp://nas.local', { problem: 'invalid' }],
  ['', { problem: 'invalid' }],
])('reads the address "%s"', (typed, result) => {
  expect(checkAddress(typed)).toEqual(result);
});
