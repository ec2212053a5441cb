import { parseLicence } from '@tuckbox/core/licence/parse';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import vectors from '../vectors/licences.json';

test('random and mutated payloads give a whole licence or nothing', () => {
  const ids = fc.constantFrom('DAQ', 'DCS', 'DAD', 'DCA', 'DAG', 'DBA', 'ZXZXA', '1', 'A', '\n');
  const insert = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: ids, size: 'large' }));
  const mutated = fc
    .tuple(fc.constantFrom(...vectors.cases), fc.nat(200), fc.nat(20), insert)
    .map(([{ payload }, at, cut, text]) => payload.slice(0, at) + text + payload.slice(at + cut));
  fc.assert(
    fc.property(fc.oneof(insert, mutated), (payload) => {
      const licence = parseLicence(payload);
      if (licence === null) return;
      expect(licence.familyName).not.toBe('');
      expect(payload).toContain(licence.docNumber);
      for (const day of [licence.birthDate, licence.issueDate, licence.expiresOn].filter(Boolean)) {
        expect(new Date(day).toISOString().slice(0, 10)).toBe(day);
      }
    }),
    { numRuns: 1500 },
  );
});

function payloadOf(elements, separator) {
  const body = `DL${elements.join('\n')}\r`;
  const payload = `@\n\u001e\rANSI 636999080001DL0031${String(body.length).padStart(4, '0')}${body}`;
  return payload.replace(/\p{Cc}/gu, separator);
}

const OTHERS =
  'DCAD DCBNONE DCDNONE DBD02172025 DBB11301988 DBA11302033 DBC2 DAYBRO DAG4ELM DAIDALE DAJOH DCF71 DCGUSA'.split(
    ' ',
  );

test('names that hold element ids survive a scan without separators', () => {
  const name = fc.constantFrom(
    ...'RADCLIFFE WOODCOCK LINDAHL JUDAH DAHLIA DAHL HADDAD AMANDA JORDAN DAISY DAKOTA HOLIDAY HARDCASTLE GOLDBACH DAQUAN KIM'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(
      name,
      name,
      name,
      fc.boolean(),
      fc.nat(OTHERS.length),
      (family, first, middle, flagged, at) => {
        const names = [
          `DCS${family}`,
          'DDEN',
          `DAC${first}`,
          'DDFN',
          `DAD${middle}`,
          'DDGN',
        ].filter((_, index) => flagged || index % 2 === 0);
        const elements = ['DAQS5501927', ...OTHERS.toSpliced(at, 0, ...names)];
        expect(parseLicence(payloadOf(elements, ''))).toMatchObject({
          familyName: family,
          givenNames: `${first} ${middle}`,
          docNumber: 'S5501927',
          expiresOn: '2033-11-30',
        });
      },
    ),
    { numRuns: 500 },
  );
});

test.each(['$&', ''])('a number that is cut short is never taken (separator %j)', (separator) => {
  const payload = payloadOf([...OTHERS, 'DCSSAMPLE', 'DAQD12345678'], separator).trimEnd();
  const numbers = [0, 1, 2, 3, 4].map(
    (cut) => parseLicence(payload.slice(0, payload.length - cut))?.docNumber,
  );
  expect(numbers.filter(Boolean)).toEqual(['D12345678']);
});
