import { describe, expect, it } from 'vitest';

import { detectLanguage } from './detect-language';

describe('detectLanguage', () => {
  it.each([
    ['taxi 12', 'en'],
    ['once euros de taxi', 'es'],
    ['taxi 12 hier', 'fr'],
    ['hier 12 für Essen bezahlt', 'de'],
    ['gastei 12 no mercado', 'pt'],
    ['ho speso 12', 'it'],
    ['12 voor de trein', 'nl'],
    ['家賃80000', 'ja'],
    ['午饭35', 'zh'],
  ])('identifies "%s" as %s', (message, expected) => {
    expect(detectLanguage(message)).toBe(expected);
  });
});
