import { describe, expect, it } from 'vitest';

import { startMockHttpServer } from '../../../test/mock-http-server';
import { createFeedRateSource } from './rate-source';

const DAILY_BODY = { date: '2026-01-01', usd: { eur: 0.92, gbp: 0.79 } };
const EXPECTED_TABLE = { base: 'USD', timestamp: 1767225600, rates: { EUR: 0.92, GBP: 0.79 } };

/** `responses` maps a path to a JSON body or to an error status. Any other path answers 404. */
async function createRateSource(responses) {
  const url = await startMockHttpServer((request, reply) => {
    const response = responses[request.url] ?? 404;
    return typeof response === 'number' ? reply.status(response).send() : reply.send(response);
  });
  return createFeedRateSource({
    dailyUrlTemplates: [`${url}/primary/{date}`, `${url}/fallback/{date}`],
    historyUrlTemplate: `${url}/history?date={date}`,
  });
}

describe('createFeedRateSource', () => {
  it('reads the latest rates from the primary host', async () => {
    const rateSource = await createRateSource({ '/primary/latest': DAILY_BODY });

    expect(await rateSource.fetchLatestRates()).toEqual(EXPECTED_TABLE);
  });

  it.each([503, 404, { unexpected: true }])('uses the fallback host when the primary answers %j', async (response) => {
    const rateSource = await createRateSource({ '/primary/latest': response, '/fallback/latest': DAILY_BODY });

    expect(await rateSource.fetchLatestRates()).toEqual(EXPECTED_TABLE);
  });

  it('throws when both hosts fail', async () => {
    const rateSource = await createRateSource({ '/primary/2026-01-01': 503, '/fallback/2026-01-01': 500 });

    await expect(rateSource.fetchRates('2026-01-01')).rejects.toThrow('failed for date 2026-01-01');
  });

  it("dates a table by the body's date, not the requested one", async () => {
    const rateSource = await createRateSource({ '/primary/2026-01-02': DAILY_BODY });

    expect(await rateSource.fetchRates('2026-01-02')).toEqual(EXPECTED_TABLE);
  });

  it('reads a date that the daily feed lacks from the history feed', async () => {
    const rateSource = await createRateSource({
      '/history?date=2026-01-01': [
        { date: '2026-01-01', base: 'USD', quote: 'EUR', rate: 0.92 },
        { date: '2025-12-31', base: 'USD', quote: 'GBP', rate: 0.79 },
      ],
    });

    expect(await rateSource.fetchRates('2026-01-01')).toEqual(EXPECTED_TABLE);
  });

  it('returns null for a date that no feed has', async () => {
    const rateSource = await createRateSource({});

    expect(await rateSource.fetchRates('1975-01-01')).toBeNull();
  });
});
