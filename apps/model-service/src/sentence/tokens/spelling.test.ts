import { describe, expect, it } from 'vitest';

import { correctSpelling } from './spelling';

describe('correctSpelling', () => {
  it.each([
    ['cofee', 'coffee'],
    ['resturaunt', 'restaurant'],
    ['rnet', 'rent'],
    ['taxxi', 'taxi'],
    ['farmacy', 'pharmacy'],
    ['starbuks', 'starbucks'],
  ])('corrects "%s" to "%s"', (word, expected) => {
    expect(correctSpelling(word, 'en')).toBe(expected);
  });

  it.each(['rant', 'sundae', 'bunch'])('does not read "%s" as rent, Sunday or lunch', (word) => {
    expect(['rent', 'sunday', 'lunch']).not.toContain(correctSpelling(word, 'en'));
  });
});
