import { base64 } from '@scure/base';
import { z } from 'zod';

import { parseJson } from '../json';
import { LIMITS } from '../limits';

export const FRAME_BYTES = 1000;
/** Sending and receiving both end after this many seconds. */
export const TRANSFER_SECONDS = 600;

const MAX_FRAMES = LIMITS.transfer / FRAME_BYTES;
const MAX_FRAME_TEXT = 2 * FRAME_BYTES;

const frameSchema = z
  .object({
    v: z.literal(1),
    session: z.string().length(8),
    i: z.int().min(0),
    n: z.int().min(1).max(MAX_FRAMES),
    data: z.string().transform((text) => base64.decode(text)),
  })
  .refine(({ i, n, data }) =>
    i === n - 1 ? data.length <= FRAME_BYTES : i < n && data.length === FRAME_BYTES,
  );

export type Frame = z.output<typeof frameSchema>;

export function writeFrame(frame: Frame): string {
  return JSON.stringify({ ...frame, data: base64.encode(frame.data) });
}

/** Null for any text that is no frame. */
export function readFrame(text: string): Frame | null {
  return text.length > MAX_FRAME_TEXT ? null : parseJson(frameSchema, text);
}
