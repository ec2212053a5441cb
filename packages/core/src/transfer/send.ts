import { concatBytes } from '@noble/ciphers/utils.js';

import { newEnvelope, type Pace } from '../backup/envelope';
import { exportBackup } from '../backup/export';
import { checkLimit } from '../limits';
import type { Crypto } from '../ports';
import { randomHex } from '../random';
import type { Connection } from '../storage/connection';
import { newCode, passphraseOf } from './code';
import { FRAME_BYTES, writeFrame } from './frames';

/** Ten frames a second at most. */
export const SHORTEST_FRAME_MS = 100;
/** Drawing one frame on Hermes. It stands in until this phone's own rate has been measured. */
export const TYPICAL_FRAME_MS = 230;
/** A receiver that misses one frame in ten needs about this many passes of the loop. */
const EXPECTED_PASSES = 3;

export interface Outgoing {
  readonly code: readonly string[];
  readonly size: number;
  readonly frameCount: number;
  frame(index: number): string;
}

/** The vault as a backup under a new one-time code, cut into frames. */
export async function prepareTransfer(
  crypto: Crypto,
  vault: Connection,
  pace: Pace,
): Promise<Outgoing> {
  const code = newCode(crypto);
  const parts: Uint8Array[] = [];
  let size = 0;
  const write = (bytes: Uint8Array): void => {
    size += bytes.length;
    checkLimit('transfer', size);
    parts.push(bytes);
  };
  const envelope = await newEnvelope(crypto, passphraseOf(code.join(' ')));
  await exportBackup(vault, envelope, { write }, pace);

  const payload = concatBytes(...parts);
  const session = randomHex(crypto, 4);
  const n = Math.ceil(size / FRAME_BYTES);
  const frame = (i: number): string => {
    const data = payload.subarray(i * FRAME_BYTES, (i + 1) * FRAME_BYTES);
    return writeFrame({ v: 1, session, i, n, data });
  };
  return { code, size, frameCount: n, frame };
}

export function estimateSeconds(frameCount: number, frameMs: number): number {
  return Math.ceil((frameCount * EXPECTED_PASSES * Math.max(frameMs, SHORTEST_FRAME_MS)) / 1000);
}
