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
    groceries: '鮮奶, 雞蛋, 麵包, 豆漿, 飯糰, 茶葉蛋, 餅乾, 泡麵, 衛生紙, 購物袋, 礦泉水',
    dining: '桌號, 檯號, 內用, 外帶, 便當, 拿鐵, 套餐, 炒飯, 奶茶, 紅茶, 半糖, 少冰, 茶位, 服務費',
    transport: '無鉛, 車號, 加油, 車資, 票價',
    shopping: '專櫃, 襯衫, 褲, 化妝品, 圖書, 退換貨',
  },
};
