import type { CategoryKey } from '@expense-tracker/domain';

import { listKeywordEntries } from '../keyword-list';

const CATEGORY_KEYS_BY_SHOP_TYPE = new Map(
  listKeywordEntries<CategoryKey>({
    groceries: `supermarket, convenience, wholesale, greengrocer, butcher, seafood, dairy, cheese, deli, frozen_food,
      health_food, alcohol, wine, beverages, confectionery, chocolate, tea, kiosk, bakery`,
    dining: 'restaurant, fast_food, cafe, pub, bar, ice_cream, pastry, coffee',
    transport: `fuel, charging_station, parking, car_wash, car_repair, car_parts, tyres, car, car_sharing, motorcycle,
      vehicle_inspection, train, subway, tram`,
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

/** Maps an OpenStreetMap tag value, such as "fast_food", to a default category. */
export function getShopTypeCategory(shopType: string): CategoryKey | undefined {
  return CATEGORY_KEYS_BY_SHOP_TYPE.get(shopType);
}
