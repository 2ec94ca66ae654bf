import { describe, expect, it } from 'vitest';

import { BILINGUAL_STATEMENTS } from '../../test/statements/pdf-bilingual-statements';
import { ENGLISH_STATEMENTS } from '../../test/statements/pdf-english-statements';
import { IRREGULAR_STATEMENTS } from '../../test/statements/pdf-irregular-statements';
import { WORLD_STATEMENTS } from '../../test/statements/pdf-world-statements';
import { importStatement, listCashFlows, STANDARD_CASH_FLOWS } from '../../test/statements/statement-helpers';

describe.each([...ENGLISH_STATEMENTS, ...WORLD_STATEMENTS, ...BILINGUAL_STATEMENTS, ...IRREGULAR_STATEMENTS])(
  'the layout $name',
  ({ text, expected = STANDARD_CASH_FLOWS }) => {
    it('gives its rows', () => {
      expect(listCashFlows(importStatement(text)).toSorted()).toEqual(expected.toSorted());
    });

    it('reports no difference', () => {
      expect(Number(importStatement(text).balanceCheck?.difference ?? 0)).toBe(0);
    });
  },
);
