import type { CategoryKey } from '@expense-tracker/domain';

import { listKeywordEntries } from '../keyword-list';

const CATEGORY_KEYS_BY_SHOP_TYPE = new Map(
  listKeywordEntries<CategoryKey>({
    groceries: `supermarket, convenience, wholesale, greengrocer, butcher, seafood, dairy, cheese, deli, frozen_food,
      health_food, alcohol, wine, beverages, confectionery, chocolate, tea, kiosk`,
    dining: 'restaurant, fast_food, cafe, pub, bar, ice_cream, pastry, coffee, bakery',
    transport: `fuel, charging_station, parking, car_wash, car_repair, car_parts, tyres, car, car_sharing, motorcycle,
      vehicle_inspection, train, subway, tram, bus, ferry`,
    travel: 'hotel, motel, hostel, caravan_site, travel_agency, car_rental',
    shopping: `clothes, shoes, bag, fashion_accessories, jewelry, watches, department_store, variety_store, general,
      catalogue, second_hand, charity, electronics, electrical, computer, hifi, camera, appliance, mobile_phone,
      furniture, bed, kitchen, houseware, household_linen, interior_decoration, lighting, doityourself, hardware, trade,
      paint, garden_centre, florist, country_store, sports, outdoor, bicycle, toys, baby_goods, gift, craft, fabric,
      books, newsagent, musical_instrument, cosmetics, perfumery, chemist, pet, tobacco`,
    health: `pharmacy, optician, hearing_aids, medical_supply, nutrition_supplements, dentist, doctors, clinic, hospital,
      laboratory, physiotherapist, fitness_centre`,
    housing: 'estate_agent, storage_rental',
    utilities: 'telecommunication',
    entertainment: 'cinema, theme_park, bowling_alley, amusement_arcade, karaoke_box, casino, video_games, lottery',
    office: 'stationery, copyshop, printer_ink, post_office, coworking',
    education: 'language_school, prep_school, music_school, driving_school, kindergarten, childcare',
    insurance: 'insurance',
    other: 'hairdresser, beauty, laundry, dry_cleaning, veterinary',
  }),
);

// The items decide whether a purchase at these shops belongs to another category.
const SIDE_CATEGORY_KEYS: Partial<Record<string, CategoryKey[]>> = {
  bakery: ['groceries'],
  fuel: ['groceries'],
  newsagent: ['groceries'],
  chemist: ['health', 'groceries'],
  department_store: ['groceries'],
  variety_store: ['groceries'],
};

/** Maps an OpenStreetMap tag value, such as "fast_food", to its default categories, the usual one first. */
export function getShopTypeCategories(shopType: string): CategoryKey[] {
  const key = CATEGORY_KEYS_BY_SHOP_TYPE.get(shopType);
  return key ? [key, ...(SIDE_CATEGORY_KEYS[shopType] ?? [])] : [];
}
