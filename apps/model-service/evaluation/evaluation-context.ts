import { DEFAULT_CATEGORIES, type ExtractionContext, getCalendarDate } from '@expense-tracker/domain';

/** A context that reveals no country. Each category's id is its name, which is what the labels give. */
export const EVALUATION_CONTEXT: ExtractionContext = {
  today: getCalendarDate(new Date(), 'UTC'),
  timeZone: 'UTC',
  locale: 'en-US',
  homeCurrency: 'ZAR',
  businessName: '',
  categories: DEFAULT_CATEGORIES.map(({ key, name, kind }) => ({ id: name, key, name, kind })),
  merchants: [],
};
