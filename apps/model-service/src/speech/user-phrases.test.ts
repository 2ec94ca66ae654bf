import { buildExtractionContext } from '@expense-tracker/domain/test';
import { describe, expect, it } from 'vitest';

import { listUserPhrases } from './user-phrases';

describe('listUserPhrases', () => {
  it('writes a merchant as it is spoken', () => {
    const context = buildExtractionContext({ merchants: [{ name: 'Café & Co.', categoryId: 'dining' }] });

    expect(listUserPhrases(context, () => true)).toEqual(['cafe and co', 'at cafe and co', 'from cafe and co']);
  });

  it('includes a category that the user created', () => {
    const context = buildExtractionContext({ categories: [{ id: 'pets', key: null, name: 'Pets', kind: 'expense' }] });

    expect(listUserPhrases(context, () => true)).toEqual(['pets', 'for pets', 'on pets']);
  });

  it('omits a name with a word that the model lacks', () => {
    const context = buildExtractionContext({ merchants: [{ name: 'Cafe Xyzzy', categoryId: 'dining' }] });

    expect(listUserPhrases(context, (word) => word !== 'xyzzy')).toEqual([]);
  });
});
