import type { ZodType } from 'zod';

/** Null unless the text is JSON of the schema's shape. Parser errors quote their input, so none escapes. */
export function parseJson<T>(schema: ZodType<T>, text: string): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
