import { expect, it } from 'vitest';
import { Narrator } from './narrator';

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A book of 30 numbered sentences, ten to a chapter, and a voice that says each until it is told to finish. */
async function listen({ length = 30 } = {}) {
  const sentences = Array.from({ length }, (_, index) => ({
    locator: String(index),
    text: String(index),
    language: null,
    chapter: Math.floor(index / 10),
  }));
  const room = { top: 0, now: 0, said: [], marked: null, problems: [], voice: null };
  const narrator = new Narrator({
    async sentences(after) {
      if (room.cutOff) await new Promise(() => {});
      const from = after === null ? room.top : Number(after) + 1;
      return sentences.slice(from, from + 4);
    },
    sentencesAhead: 12,
    catchUp() {},
    isCutOff: () => room.cutOff,
    follow: (sentence) => (room.marked = sentence?.locator ?? null),
    say: ({ text }) =>
      new Promise((finish, fail) => {
        room.said.push(Number(text));
        room.voice = { finish, fail };
      }),
    hush: async () => room.voice?.fail(new Error('interrupted')),
    prepare: async () => {},
    now: () => room.now,
    onProblem: (problem) => room.problems.push(problem),
  });
  const after = async (act) => (act(), settle());
  const hear = async (count) => {
    while (count-- > 0) await after(() => room.voice.finish(true));
  };
  await after(() => narrator.play());
  return { narrator, room, after, hear, status: () => narrator.state.getState().status };
}

it('says the sentence again after a pause, and goes back by one', async () => {
  const { narrator, room, after, hear, status } = await listen();
  await hear(2);
  await after(() => narrator.pause());
  expect(status()).toBe('paused');
  await after(() => narrator.play());
  await after(() => narrator.skip(-1));
  await hear(1);
  expect(room).toMatchObject({ said: [0, 1, 2, 2, 1, 2], marked: '2', problems: [] });
});

it('goes on from where the reader jumped to, also after a pause', async () => {
  const { narrator, room, after, hear } = await listen();
  room.top = 20;
  await after(() => narrator.readerMoved());
  await hear(1);
  await after(() => narrator.pause());
  room.top = 5;
  await after(() => narrator.readerMoved());
  expect(room.said).toEqual([0, 20, 21]);
  await after(() => narrator.play());
  expect(room.said.at(-1)).toBe(5);
});

it('falls asleep at the end of the sentence in which the minutes run out, and can go on', async () => {
  const { narrator, room, after, hear, status } = await listen();
  narrator.setSleep({ after: 'minutes', minutes: 5, endsAt: 300 });
  await hear(1);
  room.now = 300;
  await hear(1);
  expect([status(), room.said]).toEqual(['asleep', [0, 1]]);
  await after(() => narrator.play());
  await hear(1);
  expect(room.said).toEqual([0, 1, 2, 3]);
});

it('falls asleep at the end of the chapter that it is in by then, without turning into the next', async () => {
  const { narrator, room, after, hear, status } = await listen();
  narrator.setSleep({ after: 'chapter' });
  room.top = 17;
  await after(() => narrator.readerMoved());
  await hear(3);
  expect([status(), room.said, room.marked]).toEqual(['asleep', [0, 17, 18, 19], '19']);
  await after(() => narrator.play());
  expect(room.said.at(-1)).toBe(20);
});

it('falls asleep when the Focus has ended', async () => {
  const { narrator, hear, status } = await listen();
  narrator.setFocusEnd(Infinity);
  narrator.setSleep({ after: 'focus' });
  await hear(2);
  expect(status()).toBe('speaking');
  narrator.setFocusEnd(0);
  await hear(1);
  expect(status()).toBe('asleep');
});

it('ends quietly with the book, and says why when it can’t read', async () => {
  const short = await listen({ length: 2 });
  await short.hear(2);
  expect([short.status(), short.room.problems]).toEqual(['off', []]);
  expect((await listen({ length: 0 })).room.problems).toEqual(['noText']);
  const mute = await listen();
  await mute.after(() => mute.room.voice.fail(new Error('no voice')));
  expect([mute.status(), mute.room.problems]).toEqual(['off', ['noVoice']]);
});

it('says all that it has in hand when it is cut off from the book, and then pauses', async () => {
  const { room, hear, status } = await listen();
  room.cutOff = true;
  await hear(12);
  expect([status(), room.said.at(-1), room.problems]).toEqual(['paused', 11, []]);
});
