import { expect, it } from 'vitest';
import { openTestStore } from '@testing/store';
import { mergeRecords } from '../sync/incoming';
import { addThought, clearThoughts, getThoughts } from './thoughts';

it('takes a parked thought to another device, and clears it on both', async () => {
  const [phone, laptop] = [await openTestStore(), await openTestStore({ deviceId: 'laptop' })];
  const send = async (from, to) =>
    mergeRecords(to, [await from.write((writer) => writer.stamped('thought', 'one'))]);
  const thought = { id: 'one', text: 'check train times' };
  await phone.write((writer) => addThought(writer, thought, 1));
  await send(phone, laptop);
  expect(await getThoughts(laptop.db)).toEqual([thought]);
  await laptop.write((writer) => clearThoughts(writer, ['one']));
  await send(laptop, phone);
  expect(await getThoughts(phone.db)).toEqual([]);
});
