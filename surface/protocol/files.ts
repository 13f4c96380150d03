/** A phone's WebView can read a file only whole, so the surface asks the app for the parts of a large one. */
import * as v from 'valibot';

const FileQuestionSchema = v.variant('wanted', [
  /** In bytes. */
  v.object({ wanted: v.literal('size'), url: v.string() }),
  /** In hex. */
  v.object({ wanted: v.literal('sha256'), url: v.string() }),
  /** In base64. */
  v.object({ wanted: v.literal('range'), url: v.string(), start: v.number(), length: v.number() }),
]);

export const fileEvents = { fileAsked: v.object({ id: v.number(), question: FileQuestionSchema }) };

export const fileCalls = {
  answerFile: {
    input: v.union([
      v.object({ id: v.number(), answer: v.union([v.string(), v.number()]) }),
      v.object({ id: v.number(), error: v.string() }),
    ]),
    output: v.null(),
  },
};
