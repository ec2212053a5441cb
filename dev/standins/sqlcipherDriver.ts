/** The Database port over SQLCipher's C API in WebAssembly. */
import type { Engine } from '@7mind.io/sqlcipher-wasm/dist/sqlcipher.mjs';
import type { Database, SqlValue } from '@tuckbox/core/ports';

const OK = 0;
const ROW = 100;
const DONE = 101;
const TEXT = 3;
const BLOB = 4;
const NULL = 5;
/** Tells SQLite to copy a bound value. */
const TRANSIENT = -1;

export function openDatabase(engine: Engine, path: string): Database {
  function using<T>(pointer: number, task: (pointer: number) => T): T {
    try {
      return task(pointer);
    } finally {
      engine._free(pointer);
    }
  }

  /** Calls a function that returns a handle through a pointer. */
  const handleFrom = (call: (out: number) => unknown): number =>
    using(engine._malloc(4), (out) => {
      call(out);
      return engine.getValue(out, 'i32');
    });

  const db = using(engine.allocateUTF8(path), (name) =>
    handleFrom((out) => engine._sqlite3_open(name, out)),
  );

  function check(code: number): number {
    if (code === OK || code === ROW || code === DONE) return code;
    throw new Error(engine.UTF8ToString(engine._sqlite3_errmsg(db)));
  }

  // This build does not expose its memory, so bytes cross a word at a time.
  function copyIn(bytes: Uint8Array): number {
    const words = new Int32Array(Math.ceil(bytes.length / 4));
    new Uint8Array(words.buffer).set(bytes);
    const pointer = engine._malloc(words.byteLength);
    words.forEach((word, index) => engine.setValue(pointer + index * 4, word, 'i32'));
    return pointer;
  }

  function copyOut(pointer: number, length: number): Uint8Array {
    const words = new Int32Array(Math.ceil(length / 4)).map((_, index) =>
      engine.getValue(pointer + index * 4, 'i32'),
    );
    return new Uint8Array(words.buffer, 0, length);
  }

  function bind(statement: number, place: number, value: SqlValue): number {
    if (value === null) return engine._sqlite3_bind_null(statement, place);
    if (typeof value === 'number') return engine._sqlite3_bind_double(statement, place, value);
    // Like expo-sqlite on iOS, this ends text at a NUL.
    return typeof value === 'string'
      ? using(engine.allocateUTF8(value), (text) =>
          engine._sqlite3_bind_text(statement, place, text, -1, TRANSIENT),
        )
      : using(copyIn(value), (blob) =>
          engine._sqlite3_bind_blob(statement, place, blob, value.length, TRANSIENT),
        );
  }

  function column(statement: number, index: number): SqlValue {
    const type = engine._sqlite3_column_type(statement, index);
    if (type === NULL) return null;
    if (type !== TEXT && type !== BLOB) return engine._sqlite3_column_double(statement, index);
    const pointer = engine._sqlite3_column_blob(statement, index);
    const length = engine._sqlite3_column_bytes(statement, index);
    return type === TEXT ? engine.UTF8ToString(pointer, length, true) : copyOut(pointer, length);
  }

  return {
    async exec(statements) {
      using(engine.allocateUTF8(statements), (sql) =>
        check(engine._sqlite3_exec(db, sql, 0, 0, 0)),
      );
    },
    async query<Row>(text: string, ...params: SqlValue[]) {
      const statement = using(engine.allocateUTF8(text), (sql) =>
        handleFrom((out) => check(engine._sqlite3_prepare_v2(db, sql, -1, out, 0))),
      );
      try {
        params.forEach((value, index) => check(bind(statement, index + 1, value)));
        const names = Array.from({ length: engine._sqlite3_column_count(statement) }, (_, index) =>
          engine.UTF8ToString(engine._sqlite3_column_name(statement, index)),
        );
        const rows: Row[] = [];
        while (check(engine._sqlite3_step(statement)) === ROW) {
          const cells = names.map((name, index) => [name, column(statement, index)]);
          rows.push(Object.fromEntries(cells) as Row);
        }
        return rows;
      } finally {
        engine._sqlite3_finalize(statement);
      }
    },
    async close() {
      check(engine._sqlite3_close(db));
    },
  };
}
