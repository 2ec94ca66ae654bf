import type { CategoryKey } from '@expense-tracker/domain';

// The demo account is that of a freelancer in Berlin who has clients abroad and takes three trips.

export const DEMO_EMAIL = 'demo@example.com';
export const DEMO_HOME_CURRENCY = 'EUR';

export type DemoPattern = {
  merchant: string;
  category: CategoryKey;
  /** The lowest and highest amount, in major units. */
  amounts: [number, number];
  currency?: string;
  /** The tax rate in percent that the amount includes. */
  taxPercent?: number;
  tags?: string[];
  note?: string;
  isRefund?: boolean;
  /** Makes a monthly pattern with a fixed amount a recurring rule. */
  isRecurring?: boolean;
  /** The charged amount as a multiple of the amount at the day's rate. */
  chargeRatio?: number;
};

/** Occurs on `day` of every month. */
type MonthlyPattern = DemoPattern & { day: number };

/** Occurs on each day with `probability`. */
export type DailyPattern = DemoPattern & { probability: number };

type Trip = { monthsAgo: number; firstDay: number; lastDay: number; patterns: DailyPattern[] };

// Many fall on day 1, so that every chart and budget has data on any day of the current month.
// prettier-ignore
export const MONTHLY_PATTERNS: MonthlyPattern[] = [
  { day: 1, merchant: 'Rent', category: 'housing', amounts: [1150, 1150], isRecurring: true },
  { day: 1, merchant: 'Nordlicht GmbH', category: 'freelance', amounts: [2400, 3600], taxPercent: 19, tags: ['Business'] },
  { day: 1, merchant: 'Font royalties', category: 'freelance', amounts: [90, 260], currency: 'USD', tags: ['Business'] },
  { day: 1, merchant: 'City Transit', category: 'transport', amounts: [58, 58], taxPercent: 7, note: 'Monthly pass', isRecurring: true },
  { day: 1, merchant: 'Stadtwerke', category: 'utilities', amounts: [122, 130], taxPercent: 19 },
  { day: 1, merchant: 'Cloud hosting', category: 'software', amounts: [18, 26], currency: 'USD', tags: ['Business'] },
  { day: 1, merchant: 'Design suite', category: 'software', amounts: [59.49, 59.49], taxPercent: 19, tags: ['Business'], isRecurring: true },
  { day: 1, merchant: 'Hofladen', category: 'groceries', amounts: [34, 58], taxPercent: 7, note: 'Vegetable box' },
  { day: 1, merchant: 'Gasthaus Anker', category: 'dining', amounts: [28, 54], taxPercent: 19, tags: ['Family'] },
  { day: 3, merchant: 'Health insurance', category: 'insurance', amounts: [312.4, 312.4], isRecurring: true },
  { day: 8, merchant: 'Brightline Studio', category: 'freelance', amounts: [900, 2500], currency: 'USD', tags: ['Business'], chargeRatio: 0.982 },
  { day: 15, merchant: 'Funknetz Mobile', category: 'utilities', amounts: [19.99, 19.99], taxPercent: 19, isRecurring: true },
  { day: 20, merchant: 'World index fund', category: 'dividends', amounts: [14, 48], currency: 'USD' },
  { day: 22, merchant: 'Film streaming', category: 'entertainment', amounts: [12.99, 12.99], currency: 'USD', isRecurring: true },
  { day: 28, merchant: 'Climbing gym', category: 'health', amounts: [39, 39], taxPercent: 19, isRecurring: true },
  { day: 28, merchant: 'Savings account', category: 'interest', amounts: [11, 16] },
];

// prettier-ignore
export const HOME_PATTERNS: DailyPattern[] = [
  { probability: 0.26, merchant: 'Markthalle', category: 'groceries', amounts: [18, 72], taxPercent: 7 },
  { probability: 0.2, merchant: 'Bäckerei Sonnenkorn', category: 'groceries', amounts: [3, 11], taxPercent: 7 },
  { probability: 0.28, merchant: 'Café Linden', category: 'dining', amounts: [4, 26], taxPercent: 19 },
  { probability: 0.08, merchant: 'Trattoria Luna', category: 'dining', amounts: [32, 88], taxPercent: 19, tags: ['Family'] },
  { probability: 0.06, merchant: 'Taxi', category: 'transport', amounts: [12, 34], taxPercent: 7, tags: ['Business'] },
  { probability: 0.06, merchant: 'Kaufhaus Mitte', category: 'shopping', amounts: [19, 140], taxPercent: 19 },
  { probability: 0.01, merchant: 'Kaufhaus Mitte', category: 'shopping', amounts: [19, 49], taxPercent: 19, isRefund: true },
  { probability: 0.04, merchant: 'Apotheke am Park', category: 'health', amounts: [6, 38], taxPercent: 19 },
  { probability: 0.06, merchant: 'Kino Astra', category: 'entertainment', amounts: [12, 36], taxPercent: 7, tags: ['Family'] },
  { probability: 0.04, merchant: 'Papier & Co', category: 'office', amounts: [8, 64], taxPercent: 19, tags: ['Business'] },
];

// prettier-ignore
export const TRIPS: Trip[] = [
  {
    monthsAgo: 1, firstDay: 9, lastDay: 11,
    patterns: [
      { probability: 1, merchant: 'Canal Street Hotel', category: 'travel', amounts: [128, 128], currency: 'GBP', taxPercent: 20, tags: ['Business'], note: 'Client workshop' },
      { probability: 1, merchant: 'Harbor Deli', category: 'dining', amounts: [9, 42], currency: 'GBP', taxPercent: 20, tags: ['Business'] },
    ],
  },
  {
    monthsAgo: 3, firstDay: 13, lastDay: 22,
    patterns: [
      { probability: 1, merchant: 'Hotel Sakura', category: 'travel', amounts: [13200, 13200], currency: 'JPY', taxPercent: 10, tags: ['Japan trip'] },
      { probability: 1, merchant: 'らーめん 一番', category: 'dining', amounts: [900, 2800], currency: 'JPY', taxPercent: 10, tags: ['Japan trip'] },
      { probability: 0.7, merchant: 'Metro', category: 'transport', amounts: [400, 2400], currency: 'JPY', tags: ['Japan trip'] },
    ],
  },
  {
    monthsAgo: 9, firstDay: 10, lastDay: 24,
    patterns: [
      { probability: 1, merchant: 'Hoa Sen Homestay', category: 'travel', amounts: [850000, 850000], currency: 'VND' },
      { probability: 1, merchant: 'Phở Hà Nội', category: 'dining', amounts: [60000, 420000], currency: 'VND' },
    ],
  },
];

/** Monthly amounts in the home currency. A null category is the overall budget. */
export const DEMO_BUDGETS: { category: CategoryKey | null; monthlyAmount: string }[] = [
  { category: null, monthlyAmount: '3200' },
  { category: 'groceries', monthlyAmount: '550' },
  { category: 'dining', monthlyAmount: '380' },
  { category: 'transport', monthlyAmount: '140' },
  // From day 1, Utilities is above 80% of its budget and Software is over its budget.
  { category: 'utilities', monthlyAmount: '150' },
  { category: 'software', monthlyAmount: '70' },
];
