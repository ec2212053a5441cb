/** The plaintext of a `.vaultbak`: records of items, each followed by records of their photos. */
import { concatBytes, createView } from '@noble/ciphers/utils.js';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { failingAs, Fault } from '../faults';
import { type Item, itemSchema, type Photo, SIDES } from '../items/item';
import { parseJson } from '../json';
import { checkLimit } from '../limits';
import type { ChunkReader, ChunkWriter } from './envelope';

export const ITEMS_PER_RECORD = 100;

/** A record's first byte is its place in this list. */
const TYPES = ['items', ...SIDES] as const;
const HEAD_BYTES = 5;
const ID_BYTES = 36;
/** Deflate grows at most a thousandfold, so one step cannot overshoot the limit by much. */
const INFLATE_STEP = 4096;

const batchSchema = z.array(z.unknown()).max(ITEMS_PER_RECORD).pipe(z.array(itemSchema));

export type BackupRecord =
  | { readonly type: 'items'; readonly items: readonly Item[] }
  | { readonly type: 'photo'; readonly itemId: string; readonly photo: Photo };

async function writeRecord(
  writer: ChunkWriter,
  type: (typeof TYPES)[number],
  parts: readonly Uint8Array[],
): Promise<void> {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const head = new Uint8Array(HEAD_BYTES);
  head[0] = TYPES.indexOf(type);
  createView(head).setUint32(1, length);
  for (const part of [head, ...parts]) await writer.write(part);
}

export function writeItems(writer: ChunkWriter, itemsAsJson: readonly string[]): Promise<void> {
  return writeRecord(writer, 'items', [deflateSync(strToU8(`[${itemsAsJson.join(',')}]`))]);
}

export function writePhoto(writer: ChunkWriter, itemId: string, photo: Photo): Promise<void> {
  return writeRecord(writer, photo.side, [strToU8(itemId), photo.bytes]);
}

function inflateText(deflated: Uint8Array): string {
  const parts: Uint8Array[] = [];
  let size = 0;
  const inflate = new Inflate((part) => {
    size += part.length;
    checkLimit('text', size);
    parts.push(part);
  });
  for (let at = 0; at < deflated.length; at += INFLATE_STEP) {
    inflate.push(deflated.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= deflated.length);
  }
  return strFromU8(concatBytes(...parts));
}

export async function readRecord(reader: ChunkReader): Promise<BackupRecord> {
  const head = createView(await reader.read(HEAD_BYTES));
  const type = TYPES[head.getUint8(0)];
  const length = head.getUint32(1);

  if (type === 'items') {
    checkLimit('text', length);
    const deflated = await reader.read(length);
    const text = await failingAs('backup-unreadable', () => inflateText(deflated));
    const items = parseJson(batchSchema, text);
    if (!items) throw new Fault('backup-unreadable');
    return { type, items };
  }

  if (type === undefined || length <= ID_BYTES) throw new Fault('backup-unreadable');
  checkLimit('photo', length - ID_BYTES);
  const itemId = strFromU8(await reader.read(ID_BYTES));
  const bytes = await reader.read(length - ID_BYTES);
  return { type: 'photo', itemId, photo: { side: type, bytes } };
}
