import { describe, expect, it } from 'vitest';

import { ENGLISH_BANK_FILES } from '../../test/statements/csv-english-banks';
import { IRREGULAR_FILES } from '../../test/statements/csv-irregular-files';
import { TRACKER_FILES } from '../../test/statements/csv-trackers';
import { WORLD_BANK_FILES } from '../../test/statements/csv-world-banks';
import { importCsv, listCashFlows, STANDARD_CASH_FLOWS } from '../../test/statements/statement-helpers';

describe.each([...ENGLISH_BANK_FILES, ...WORLD_BANK_FILES, ...TRACKER_FILES, ...IRREGULAR_FILES])(
  'the CSV layout $name',
  ({ text, expected = STANDARD_CASH_FLOWS }) => {
    it('gives its rows', () => {
      expect(listCashFlows(importCsv(text)).toSorted()).toEqual(expected.toSorted());
    });

    it('reports no difference', () => {
      expect(Number(importCsv(text).balanceCheck?.difference ?? 0)).toBe(0);
    });
  },
);
