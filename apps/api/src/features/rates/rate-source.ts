import { type CalendarDate, type RateTable, toDateTime } from '@expense-tracker/domain';
import { array, number, object, string } from 'yup';

import { UpstreamError } from '../../http/upstream-error';

export type RateSource = {
  fetchLatestRates: () => Promise<RateTable>;
  /** Returns the rates in force on `date`, which may bear an earlier timestamp, or null when the source has none. */
  fetchRates: (date: CalendarDate) => Promise<RateTable | null>;
};

type RateFeeds = {
  /** The primary and fallback URLs of the daily feed. `{date}` stands for a date or for "latest". */
  dailyUrlTemplates: string[];
  /** Serves the dates that the daily feed lacks. */
  historyUrlTemplate: string;
};

export const PUBLIC_RATE_FEEDS: RateFeeds = {
  dailyUrlTemplates: [
    'https://cdn.jsdelivr.net/npm/@fawazahmed0/currency-api@{date}/v1/currencies/usd.min.json',
    'https://{date}.currency-api.pages.dev/v1/currencies/usd.min.json',
  ],
  historyUrlTemplate: 'https://api.frankfurter.dev/v2/rates?base=USD&date={date}',
};

const FIRST_DAILY_FEED_DATE = '2024-03-02';
const FEED_TIMEOUT_MS = 15_000;

const dailyBodySchema = object({ date: string().required(), usd: object().required() });
const historyBodySchema = array(
  object({ date: string().required(), quote: string().required(), rate: number().required() }),
).required();

/** Returns the parsed body, or null for a 404. */
async function fetchJson(urlTemplate: string, date: string): Promise<unknown> {
  const response = await fetch(urlTemplate.replace('{date}', date), { signal: AbortSignal.timeout(FEED_TIMEOUT_MS) });
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new UpstreamError(response);
  }
  return response.json();
}

function toRateTable(date: CalendarDate, quotes: [string, unknown][]): RateTable {
  const rates = quotes.flatMap(([code, rate]) =>
    typeof rate === 'number' ? [[code.toUpperCase(), rate] as const] : [],
  );
  return { base: 'USD', timestamp: toDateTime(date).toSeconds(), rates: Object.fromEntries(rates) };
}

/** Tries each URL in turn. Returns null when all answer 404, and throws when none has the rates and one failed. */
async function fetchDailyRates(urlTemplates: string[], date: string): Promise<RateTable | null> {
  let lastError: unknown;
  for (const urlTemplate of urlTemplates) {
    try {
      const body = await fetchJson(urlTemplate, date);
      if (body !== null) {
        const dailyRates = dailyBodySchema.validateSync(body);
        return toRateTable(dailyRates.date, Object.entries(dailyRates.usd));
      }
    } catch (error) {
      lastError = error;
    }
  }
  if (lastError !== undefined) {
    throw new Error(`The daily rate feed failed for date ${date}`, { cause: lastError });
  }
  return null;
}

async function fetchHistoricalRates(urlTemplate: string, date: CalendarDate): Promise<RateTable | null> {
  const records = historyBodySchema.validateSync((await fetchJson(urlTemplate, date)) ?? []);
  // A rate carried over a weekend or holiday keeps its older date. The newest one dates the table.
  const tableDate = records
    .map((record) => record.date)
    .sort()
    .at(-1);
  return tableDate === undefined
    ? null
    : toRateTable(
        tableDate,
        records.map(({ quote, rate }) => [quote, rate]),
      );
}

export function createFeedRateSource({ dailyUrlTemplates, historyUrlTemplate }: RateFeeds): RateSource {
  return {
    async fetchLatestRates() {
      const rateTable = await fetchDailyRates(dailyUrlTemplates, 'latest');
      if (!rateTable) {
        throw new Error('The daily rate feed returned 404 for date "latest"');
      }
      return rateTable;
    },

    async fetchRates(date) {
      const rateTable = date >= FIRST_DAILY_FEED_DATE ? await fetchDailyRates(dailyUrlTemplates, date) : null;
      return rateTable ?? fetchHistoricalRates(historyUrlTemplate, date);
    },
  };
}
