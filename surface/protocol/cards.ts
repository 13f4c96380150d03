import * as v from 'valibot';
import { CardSchema } from '@/domain/card';

const ModeSchema = v.picklist(['image', 'video']);
export type CardMode = v.InferOutput<typeof ModeSchema>;

const ShowingSchema = v.object({ card: CardSchema, mode: ModeSchema });

export const cardCalls = {
  /** A video plays in a loop. */
  showCard: { input: ShowingSchema, output: v.null() },
  /** Makes a PNG or an MP4, which `readExport` then gives. */
  exportCard: {
    input: ShowingSchema,
    output: v.union([
      v.object({ bytes: v.number() }),
      v.object({ refusal: v.picklist(['noEncoder', 'cancelled']) }),
    ]),
  },
  /** A piece in base64, since a whole video is too much for one message over a WebView's bridge. */
  readExport: { input: v.object({ start: v.number(), end: v.number() }), output: v.string() },
  cancelExport: { input: v.null(), output: v.null() },
};

export const cardEvents = { exportProgress: v.number() };
