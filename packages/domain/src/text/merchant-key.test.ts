import { describe, expect, it } from 'vitest';

import { getMerchantKey } from './merchant-key';

describe('getMerchantKey', () => {
  it.each([
    ['Café  Linden', 'cafelinden'],
    ['CAFE LINDEN #12', 'cafelinden'],
    ['Markthalle Filiale 7', 'markthalle'],
    ['Markthalle 04512', 'markthalle'],
    ['Studio 21', 'studio21'],
    ['Żabka Łódź', 'zabkalodz'],
    ['ｾﾌﾞﾝ商店', 'セブン商店'],
    ['ร้านข้าว', 'ร้านข้าว'],
    ['Store 24', 'store 24'],
  ])('maps "%s" to "%s"', (merchant, expected) => {
    expect(getMerchantKey(merchant)).toBe(expected);
  });
});
