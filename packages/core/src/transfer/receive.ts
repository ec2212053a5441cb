import { concatBytes } from '@noble/ciphers/utils.js';

import type { ByteSource } from '../ports';
import { readFrame } from './frames';

/** The frames seen so far of one transfer. */
export interface Incoming {
  readonly session: string;
  readonly parts: readonly (Uint8Array | undefined)[];
  readonly received: number;
}

/** Takes in scanned text. Repeats, junk and other sessions return the very same state. */
export function collect(state: Incoming | null, text: string): Incoming | null {
  const frame = readFrame(text);
  if (!frame) return state;
  const { session, parts, received }: Incoming = state ?? {
    session: frame.session,
    parts: Array.from({ length: frame.n }),
    received: 0,
  };
  if (frame.session !== session || frame.n !== parts.length || parts[frame.i]) return state;
  return {
    session,
    parts: parts.map((part, index) => (index === frame.i ? frame.data : part)),
    received: received + 1,
  };
}

export function isComplete({ parts, received }: Incoming): boolean {
  return received === parts.length;
}

/** The backup that a complete transfer carried. */
export function payloadOf({ parts }: Incoming): ByteSource {
  const bytes = concatBytes(...parts.filter((part) => part !== undefined));
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}
