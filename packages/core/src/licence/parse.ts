/** Reads the PDF417 of US and Canadian licences and ID cards (AAMVA versions 01 to 10). */
import { type Day, daySchema } from '../dates';
import { readSubfile, type Subfile } from './elements';

export interface Licence {
  readonly kind: Subfile['kind'];
  readonly givenNames: string;
  readonly familyName: string;
  readonly docNumber: string;
  readonly birthDate: Day | null;
  readonly issueDate: Day | null;
  readonly expiresOn: Day | null;
  readonly country: string | null;
}

type Names = Pick<Licence, 'givenNames' | 'familyName'>;

const PLACEHOLDER = /^(NONE|UNAVL|UNAVAIL|UNAVAILABLE|UNKNOWN|N\/A|NMN)$/i;
const SUFFIX = /^(JR|SR|II|III|IV|1ST|2ND|3RD|[4-9]TH)\.?$/i;

function wordsOf(name: string): string[] {
  return name.split(/[\s,$]+/).filter((word) => word !== '' && !PLACEHOLDER.test(word));
}

function withoutSuffix(words: readonly string[]): string[] {
  return words.filter((word, place) => place === 0 || !SUFFIX.test(word));
}

const cleanName = (name: string): string => withoutSuffix(wordsOf(name)).join(' ');

/** Version 01 may give one whole name: FAMILY,FIRST,MIDDLE or, without commas, FIRST MIDDLE FAMILY. */
function splitWholeName(name: string): Names {
  const [family = '', ...given] = withoutSuffix(name.split(/[,$]/).map((part) => part.trim()));
  if (given.length > 0) {
    return { familyName: cleanName(family), givenNames: cleanName(given.join(' ')) };
  }
  const words = withoutSuffix(wordsOf(family));
  return { familyName: words.at(-1) ?? '', givenNames: words.slice(0, -1).join(' ') };
}

/** Issuers ignore the order that their country prescribes, but no month is above 12 and no century below. */
function readDate(digits: string): Day | null {
  if (!/^\d{8}$/.test(digits)) return null;
  const yearFirst = Number(digits.slice(0, 2)) > 12 ? digits : digits.slice(4) + digits.slice(0, 4);
  const day = yearFirst.replace(/(....)(..)(..)/, '$1-$2-$3');
  return /^(19|20|21)/.test(day) && daySchema.safeParse(day).success ? day : null;
}

/** Null unless the payload gives at least a family name and a document number. */
export function parseLicence(payload: string): Licence | null {
  const subfile = readSubfile(payload);
  if (!subfile) return null;
  const value = (id: string): string => (subfile.elements.get(id) ?? '').replace(PLACEHOLDER, '');

  const whole = splitWholeName(value('DAA'));
  const familyName = cleanName(value('DCS') || value('DAB')) || whole.familyName;
  const first = cleanName(value('DAC') || value('DCT'));
  const middle = cleanName(value('DAD'));
  // DCT holds the middle names already, and some issuers repeat them in DAD.
  const given = first.endsWith(` ${middle}`) ? first : `${first} ${middle}`.trim();
  const docNumber = value('DAQ');
  if (!familyName || !docNumber) return null;

  return {
    kind: subfile.kind,
    givenNames: first ? given : whole.givenNames,
    familyName,
    docNumber,
    birthDate: readDate(value('DBB')),
    issueDate: readDate(value('DBD')),
    expiresOn: readDate(value('DBA')),
    country: /^(USA|CAN|MEX)$/.test(value('DCG')) ? value('DCG') : null,
  };
}
