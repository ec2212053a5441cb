/**
 * Splits elements that a scanner ran together by dropping their separators. Names hold letters that
 * look like ids (the DAD in HADDAD), so every possible split is scored and the best one is taken.
 */

const NAME = /^[^\d]+$/;
const OPTIONAL_NAME = /^[^\d]*$/;
const TEXT = /^/;
const DATE = /^\d{8}$/;

/** The standard's elements from version 02 on, by the shape of their values. */
const SHAPES: readonly (readonly [RegExp, string])[] = [
  [NAME, 'DCS DAC DCT DAI'],
  [OPTIONAL_NAME, 'DAD DCU DBN DBG DBS DAZ DCL'],
  [DATE, 'DBA DBB DBD DDB DDC DDH DDI DDJ'],
  [/^[\dFMX]?$/, 'DBC'],
  [/^[FMN]?$/, 'DDA'],
  [/^\d?$/, 'DCE DDD DDK DDL'],
  [/^[NTU]$/, 'DDE DDF DDG'],
  [/^[A-Z]{2}$/, 'DAJ'],
  [/^([A-Z]{3})?$/, 'DCG'],
  [/^(BLK|BLU|BR[NO]|DIC|GR[NY]|HAZ|MAR|PNK|UNK)$/, 'DAY'],
  [/^\s*\d/, 'DAU DAW DAX'],
  [/^[A-Z]?\d/, 'DAK'],
  [/\d/, 'DAQ'],
  [TEXT, 'DAG DAH DCA DCB DCD DCF DCH DCI DCJ DCK DCM DCN DCO DCP DCQ DCR'],
];
const VERSION_1_SHAPES: typeof SHAPES = [
  [NAME, 'DAA DAB'],
  [/^[\dYN]?$/, 'DBH'],
  [/^.{0,4}\s*$/, 'DAR DAS DAT'],
];

/** How many partial splits stay in the running at each possible id. */
const BEAM = 24;
/** No value is longer. */
const MAX_VALUE_LENGTH = 130;
/** A real licence has a few dozen places that look like an id. */
const MAX_STARTS = 150;

type Split = readonly (readonly [id: string, value: string])[];

export function unglue(text: string, version: number): Split {
  const shapes = new Map(
    [...SHAPES, ...(version <= 1 ? VERSION_1_SHAPES : [])].flatMap(([shape, ids]) =>
      ids.split(' ').map((id) => [id, shape] as const),
    ),
  );
  const starts = Array.from(text.matchAll(/(?=D[A-D][A-Z])/g), ({ index }) => index).filter((at) =>
    shapes.has(text.slice(at, at + 3)),
  );
  if (starts.length > MAX_STARTS) return [];

  // For each place where an element may start, the best splits of the text before it.
  const before = new Map<number, Split[]>([[starts[0] ?? 0, [[]]]]);
  for (const end of [...starts.slice(1), text.length]) {
    // The latest start comes first and wins ties: LINDA + DAD, not LIN + DAD + AD.
    const splits = [...before].reverse().flatMap(([start, earlier]) => {
      const id = text.slice(start, start + 3);
      const value = text.slice(start + 3, end);
      const fits = end >= start + 3 && value.length <= MAX_VALUE_LENGTH;
      if (!fits || !shapes.get(id)?.test(value.trimEnd())) return [];
      const withoutId = earlier.filter((split) => split.every(([used]) => used !== id));
      return withoutId.map((split): Split => [...split, [id, value]]);
    });
    before.set(end, splits.sort((a, b) => b.length - a.length).slice(0, BEAM));
  }
  return before.get(text.length)?.[0] ?? [];
}
