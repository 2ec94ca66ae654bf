import type { KeywordList } from '../keyword-list';

/** The companies that print their own name on the receipts of one chain, by the chain's name. */
export const BRAND_OPERATORS: Record<string, KeywordList> = {
  '7-Eleven': 'CP All, ซีพี ออลล์, 統一超商, 코리아세븐, Philippine Seven',
  A101: 'Yeni Mağazacılık',
  Alfamart: 'Sumber Alfaria',
  Alfamidi: 'Midi Utama',
  Biedronka: 'Jeronimo Martins Polska',
  BİM: 'BIM Birleşik',
  CU: '비지에프리테일, BGF리테일',
  DMart: 'Avenue Supermarts',
  "Domino's": 'Jubilant FoodWorks',
  Indomaret: 'Indomarco*',
  "McDonald's": 'Arcos Dorados, Arcos Dourados, Hardcastle Restaurants, Connaught Plaza Restaurants',
  Oxxo: 'Cadena Comercial Oxxo',
  Walmart: 'Nueva Wal Mart',
  Магнит: 'Тандер',
  Пятёрочка: 'Агроторг',
};
