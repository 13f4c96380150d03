import type { EventData, SurfaceClient } from '@protocol';

export interface FileReader {
  size(url: string): number;
  sha256(url: string): Promise<string>;
  base64(url: string, start: number, length: number): Promise<string>;
}

async function answer(
  question: EventData<'fileAsked'>['question'],
  reader: FileReader,
): Promise<string | number> {
  if (question.wanted === 'range') return reader.base64(question.url, question.start, question.length);
  return reader[question.wanted](question.url);
}

/** Reads files for a surface that can't read a part of one by itself. Returns the way to stop. */
export function serveFiles(surface: SurfaceClient, reader: FileReader): () => void {
  return surface.on('fileAsked', async ({ id, question }) => {
    const reply = await answer(question, reader).then(
      (value) => ({ id, answer: value }),
      (error: unknown) => ({ id, error: String(error) }),
    );
    // This fails only when the surface has gone, and then nothing waits for the answer.
    await surface.call('answerFile', reply).catch(() => {});
  });
}
