import type { CategoryKey } from '@expense-tracker/domain';

import { listKeywordEntries } from '../keyword-list';

/** Each emoji is one code point, without a variation selector. */
export const EMOJI_CATEGORIES = new Map(
  listKeywordEntries<CategoryKey>({
    groceries: '🛒, 🥦, 🍎, 🥛, 🍞, 🥚',
    dining: '☕, 🍕, 🍔, 🍟, 🍣, 🍜, 🌮, 🌯, 🥗, 🥪, 🥐, 🍦, 🍺, 🍻, 🍷, 🍸, 🍽',
    transport: '🚕, 🚖, 🚗, 🚌, 🚆, 🚇, ⛽, 🅿',
    travel: '✈, 🏨, 🧳',
    shopping: '🛍, 👕, 👗, 👟, 🎁',
    health: '💊, 🦷, 🏥, 🏋',
    housing: '🏠, 🏡',
    utilities: '💡, ⚡',
    entertainment: '🎬, 🍿, 🎮, 🎟, 🎫',
    education: '🎓, 📚',
  }),
);
