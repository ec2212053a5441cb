/**
 * Splits elements that a scanner ran together by dropping their separators. Names hold letters that
 * look like ids (the DAD in HADDAD), so every possible split is scored and the best one is taken.
 */

/** The weights of elements that take any text: those that few licences have, and those that all do. */
const RARE = 1;
const LOOSE = 3;

const DATE = /^\d{8}$/;
const NAME = /^\D+$/;

/** The standard's elements: the shape of their values, and how surely a licence has them. */
const ELEMENTS: readonly (readonly [shape: RegExp, weight: number, ids: string])[] = [
  [NAME, 9, 'DCS DAC DCT'],
  [/\d/, 9, 'DAQ'],
  [DATE, 9, 'DBA DBB DBD DDB DDC DDH DDI DDJ'],
  [/^\D*$/, 4, 'DAD'],
  [/^[NTU]$/, 4, 'DDE DDF DDG'],
  [/^[\dFMX]?$/, 4, 'DBC'],
  [/^[A-Z]{2}$/, 4, 'DAJ'],
  [/^([A-Z]{3})?$/, 4, 'DCG'],
  [/^(BLK|BLU|BR[NO]|DIC|GR[NY]|HAZ|MAR|PNK|UNK)$/, 4, 'DAY'],
  [/^(BAL|BL|BR|GR|RED|SDY|SAN|WHI|UNK)\D*$/, 4, 'DAZ'],
  [/^(NONE|JR|SR|[IVX]+|\d\w\w)?$/, 4, 'DCU'],
  [/^\s*[A-Z]?\d/, 4, 'DAU DAW DAX DAK'],
  [/^\d$/, 4, 'DCE DDD DDK DDL'],
  [/^[FMN]$/, RARE, 'DDA'],
  [/^.{0,6}$/, LOOSE, 'DCA DCD'],
  [/^.{0,12}$/, LOOSE, 'DCB'],
  [/^/, LOOSE, 'DAG DAI DCF'],
  [/^/, RARE, 'DAH DBN DBG DBS DCH DCI DCJ DCK DCL DCM DCN DCO DCP DCQ DCR'],
];
const VERSION_1_ELEMENTS: typeof ELEMENTS = [
  [NAME, 9, 'DAA DAB'],
  [/^[\dYN]?$/, 4, 'DBH'],
  [/^.{0,4}$/, RARE, 'DAR DAS DAT'],
];

const NAME_IDS = /^(DCS|DCT|DA[ABCD])$/;
/** How many partial splits stay in the running at each possible id. */
const BEAM = 48;
/** No value is longer. */
const MAX_VALUE_LENGTH = 130;
/** A real licence has a few dozen places that look like an id. */
const MAX_STARTS = 100;

export type Element = readonly [id: string, value: string];

interface Split {
  readonly elements: readonly Element[];
  readonly score: number;
}

function extend({ elements, score }: Split, element: Element, weight: number): Split {
  const [, value] = element;
  const mayBeName = NAME_IDS.test(elements.at(-1)?.[0] ?? '') && /^(?!NONE)\D*$/.test(value);
  // After a name, a rare id is likely part of it (RADCLIFFE), and a loose or empty one loses ties.
  const doubt = { [RARE]: 2, [LOOSE]: (value.length + 1) / 1000 }[weight] ?? (value ? 0 : 0.001);
  return { elements: [...elements, element], score: score + weight - (mayBeName ? doubt : 0) };
}

export function unglue(text: string, version: number): readonly Element[] {
  const known = new Map(
    [...ELEMENTS, ...(version <= 1 ? VERSION_1_ELEMENTS : [])].flatMap(([shape, weight, ids]) =>
      ids.split(' ').map((id) => [id, { shape, weight }] as const),
    ),
  );
  const starts = Array.from(text.matchAll(/(?=D[A-D][A-Z])/g), ({ index }) => index).filter((at) =>
    known.has(text.slice(at, at + 3)),
  );
  if (starts.length > MAX_STARTS) return [];

  // For each place where an element may start, the best splits of the text before it.
  const before = new Map<number, Split[]>([[starts[0] ?? 0, [{ elements: [], score: 0 }]]]);
  for (const end of [...starts.slice(1), text.length]) {
    // The latest start comes first and wins ties: LINDA + DAD, not LIN + DAD + AD.
    const splits = [...before].reverse().flatMap(([start, earlier]) => {
      const id = text.slice(start, start + 3);
      const value = text.slice(start + 3, end);
      const kind = known.get(id);
      const fits = end >= start + 3 && value.length <= MAX_VALUE_LENGTH;
      if (!fits || !kind?.shape.test(value.trimEnd())) return [];
      return earlier
        .filter(({ elements }) => elements.every(([used]) => used !== id))
        .map((split) => extend(split, [id, value], kind.weight));
    });
    before.set(end, splits.sort((a, b) => b.score - a.score).slice(0, BEAM));
  }
  return before.get(text.length)?.[0]?.elements ?? [];
}
