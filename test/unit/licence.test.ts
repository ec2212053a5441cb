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
