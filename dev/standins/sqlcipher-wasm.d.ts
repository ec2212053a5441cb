// The package ships no types for this entry. Its wrapper cannot read blobs, so the C API is used.
declare module '@7mind.io/sqlcipher-wasm/dist/sqlcipher.mjs' {
  type CName =
    | 'open'
    | 'close'
    | 'exec'
    | 'errmsg'
    | 'prepare_v2'
    | 'step'
    | 'finalize'
    | `bind_${'null' | 'double' | 'text' | 'blob'}`
    | `column_${'count' | 'name' | 'type' | 'double' | 'text' | 'blob' | 'bytes'}`;

  export type Engine = Record<`_sqlite3_${CName}`, (...args: number[]) => number> & {
    _malloc(size: number): number;
    _free(pointer: number): void;
    allocateUTF8(text: string): number;
    UTF8ToString(pointer: number, maxBytes?: number, ignoreNul?: boolean): string;
    getValue(pointer: number, type: 'i32'): number;
    setValue(pointer: number, value: number, type: 'i32'): void;
    FS: {
      mkdir(path: string): void;
      readdir(path: string): string[];
      readFile(path: string): Uint8Array<ArrayBuffer>;
      writeFile(path: string, bytes: Uint8Array): void;
      unlink(path: string): void;
    };
  };

  export default function init(options: { printErr(line: string): void }): Promise<Engine>;
}
