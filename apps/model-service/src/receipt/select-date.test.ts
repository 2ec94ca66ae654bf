import { isLowConfidence } from '@expense-tracker/domain';
import { describe, expect, it } from 'vitest';

import { extractReceiptText } from '../../test/receipt-page';

describe('the date', () => {
  it.each([
    ['is month first in the United States', 'Austin, TX 78701\n03/04/2026', '2026-03-04'],
    ['is day first in Britain', 'London SW1A 1AA\n03/04/2026', '2026-04-03'],
    ['is year first in Sweden', 'Stockholm Kvitto\n25-04-23', '2025-04-23'],
    ['follows the order of another date on the receipt', 'Date 03/04/2026\nReturn by 03/25/2026', '2026-03-04'],
    ['is never in the future', 'Valid 05.12.2027\n02.10.2026', '2026-10-02'],
    ['is not an expiry date', 'Expires 20.11.2026\n02.10.2026', '2026-10-02'],
    ['is the departure from a hotel', 'Arrival 01.10.2026\nDeparture 02.10.2026\n01.10.2026 Room', '2026-10-02'],
    ['is preferably beside a time', 'Licence 01.01.2026\n02.10.2026 12:41', '2026-10-02'],
    ['is read when its separators are lost', 'Berlin\n02 10 2026', '2026-10-02'],
    ['is blank when none is printed', 'Table 4', null],
  ])('%s', (_, text, expected) => {
    expect(extractReceiptText(`${text}\nTotal  9.50`).date).toBe(expected);
  });

  it('takes the recent reading when the country is unknown', () => {
    expect(extractReceiptText('11/03/2026\nTotal  9.50', { today: '2026-11-04' }).date).toBe('2026-11-03');
  });

  it('has low confidence when the order is unknown', () => {
    expect(isLowConfidence(extractReceiptText('03/04/2026\nTotal  9.50').confidence.date)).toBe(true);
  });
});
