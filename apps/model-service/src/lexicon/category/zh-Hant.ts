import type { CategoryLexicon } from './category-lexicon';

export const TRADITIONAL_CHINESE: CategoryLexicon = {
  merchants: {
    groceries: '超級市場, 便利商店, 超商, 生鮮',
    dining: '餐廳, 餐飲, 火鍋, 酒樓, 茶餐廳, 冰室',
    transport: '停車, 計程車, 捷運, 高鐵, 的士',
    travel: '旅館, 機票',
    shopping: '百貨, 書店, 電器',
    health: '藥局, 藥房, 醫院, 診所',
    salary: '薪資',
  },
  items: {
    groceries: '鮮奶, 雞蛋, 麵包',
    dining: '桌號, 檯號, 內用, 外帶, 便當, 拿鐵',
    transport: '無鉛',
  },
};
