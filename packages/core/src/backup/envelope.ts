/** The encrypted layer of a `.vaultbak`: a header, then numbered AES-GCM chunks. See docs/formats.md. */
import { gcm } from '@noble/ciphers/aes.js';
import { createView, equalBytes } from '@noble/ciphers/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { failingAs, Fault } from '../faults';
import { checkLimit } from '../limits';
import type { ByteSink, ByteSource, Crypto } from '../ports';

export const MIN_PASSPHRASE_LENGTH = 10;

const MAGIC = utf8ToBytes('VAULTBAK');
const VERSION = 1;
const ITERATIONS = 600_000;
const VERSION_AT = 8;
const ITERATIONS_AT = 10;
const SALT_AT = 14;
const HEADER_BYTES = 30;
const CHUNK_BYTES = 65_536;
const SEALED_BYTES = CHUNK_BYTES + 16;

/** A file's header and the key that its passphrase gives. */
export interface Envelope {
  readonly header: Uint8Array;
  readonly key: Uint8Array;
}

/** Awaited between small steps of work, with the share that is done. It cancels by throwing. */
export type Pace = (done: number) => Promise<void>;

export function isLongEnough(passphrase: string): boolean {
  return Array.from(passphrase.normalize('NFC').trim()).length >= MIN_PASSPHRASE_LENGTH;
}

async function withKey(crypto: Crypto, header: Uint8Array, passphrase: string): Promise<Envelope> {
  // A pasted space cannot be seen in a masked field, and would make the backup unopenable.
  const secret = utf8ToBytes(passphrase.normalize('NFKC').trim());
  const iterations = createView(header).getUint32(ITERATIONS_AT);
  return { header, key: await crypto.pbkdf2(secret, header.slice(SALT_AT), iterations) };
}

/** The nonce binds a chunk to its place and marks the last, so a cut or reordered file fails. */
function cipherFor(
  { header, key }: Envelope,
  index: number,
  last: boolean,
): ReturnType<typeof gcm> {
  const nonce = new Uint8Array(12);
  createView(nonce).setUint32(7, index);
  nonce[11] = Number(last);
  return gcm(key, nonce, header);
}

export function newEnvelope(crypto: Crypto, passphrase: string): Promise<Envelope> {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(MAGIC);
  createView(header).setUint16(VERSION_AT, VERSION);
  createView(header).setUint32(ITERATIONS_AT, ITERATIONS);
  header.set(crypto.random(HEADER_BYTES - SALT_AT), SALT_AT);
  return withKey(crypto, header, passphrase);
}

export interface ChunkWriter {
  write(bytes: Uint8Array): Promise<void>;
  end(): Promise<void>;
}

export function chunkWriter(
  envelope: Envelope,
  sink: ByteSink,
  afterChunk: () => Promise<void>,
): ChunkWriter {
  const chunk = new Uint8Array(CHUNK_BYTES);
  let filled = 0;
  let index = 0;

  async function flush(last: boolean): Promise<void> {
    const sealed = cipherFor(envelope, index, last).encrypt(chunk.subarray(0, filled));
    checkLimit('file', HEADER_BYTES + index * SEALED_BYTES + sealed.length);
    await failingAs('storage', () => {
      if (index === 0) sink.write(envelope.header);
      sink.write(sealed);
    });
    index += 1;
    filled = 0;
    await afterChunk();
  }

  return {
    async write(bytes) {
      for (let at = 0; at < bytes.length;) {
        if (filled === CHUNK_BYTES) await flush(false);
        const part = bytes.subarray(at, at + CHUNK_BYTES - filled);
        chunk.set(part, filled);
        filled += part.length;
        at += part.length;
      }
    },
    end: () => flush(true),
  };
}

/** Checks what can be checked without the passphrase, and returns the header. */
export async function readHeader(source: ByteSource): Promise<Uint8Array> {
  if (source.size < MAGIC.length) throw new Fault('not-a-backup');
  const length = Math.min(HEADER_BYTES, source.size);
  const header = await failingAs('storage', () => source.read(0, length));
  if (!equalBytes(header.subarray(0, MAGIC.length), MAGIC)) throw new Fault('not-a-backup');
  if (source.size <= HEADER_BYTES) throw new Fault('backup-unreadable');
  const iterations = createView(header).getUint32(ITERATIONS_AT);
  if (createView(header).getUint16(VERSION_AT) > VERSION) throw new Fault('backup-newer');
  if (iterations === 0) throw new Fault('backup-unreadable');
  checkLimit('iterations', iterations);
  checkLimit('file', source.size);
  return header;
}

/** A backup whose passphrase has proved right. */
export interface OpenedBackup extends Envelope {
  readonly source: ByteSource;
}

function chunkCount({ source }: OpenedBackup): number {
  return Math.ceil((source.size - HEADER_BYTES) / SEALED_BYTES);
}

async function readChunk(backup: OpenedBackup, index: number): Promise<Uint8Array> {
  const offset = HEADER_BYTES + index * SEALED_BYTES;
  const length = Math.min(SEALED_BYTES, backup.source.size - offset);
  if (length <= 0) throw new Fault('backup-unreadable');
  const sealed = await failingAs('storage', () => backup.source.read(offset, length));
  const last = index === chunkCount(backup) - 1;
  return failingAs('backup-unreadable', () => cipherFor(backup, index, last).decrypt(sealed));
}

export async function openBackup(
  crypto: Crypto,
  source: ByteSource,
  passphrase: string,
): Promise<OpenedBackup> {
  const backup = { ...(await withKey(crypto, await readHeader(source), passphrase)), source };
  await readChunk(backup, 0);
  return backup;
}

export interface ChunkReader {
  atEnd(): boolean;
  /** Exactly this many bytes. */
  read(length: number): Promise<Uint8Array>;
}

export function chunkReader(backup: OpenedBackup, pace: Pace): ChunkReader {
  const total = chunkCount(backup);
  let next = 0;
  let unread: Uint8Array = new Uint8Array();
  return {
    atEnd: () => next === total && unread.length === 0,
    async read(length) {
      const bytes = new Uint8Array(length);
      for (let at = 0; at < length;) {
        if (unread.length === 0) {
          await pace(next / total);
          unread = await readChunk(backup, next);
          next += 1;
        }
        const part = unread.subarray(0, length - at);
        bytes.set(part, at);
        at += part.length;
        unread = unread.subarray(part.length);
      }
      return bytes;
    },
  };
}
