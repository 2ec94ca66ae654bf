import type { CategoryLexicon } from './category-lexicon';

export const TRADITIONAL_CHINESE: CategoryLexicon = {
  merchants: {
    groceries: '超級市場, 便利商店, 超商, 生鮮, 量販, 福利中心',
    dining: `餐廳, 餐飲, 火鍋, 酒樓, 茶餐廳, 冰室, 餐館, 酒家, 小吃, 燒肉, 食堂, 麵館, 早餐, 料理, 茶飲, 內用,
      加一服務費`,
    transport: '停車, 計程車, 捷運, 高鐵, 的士, 加油站, 客運',
    travel: '旅館, 機票, 民宿, 住宿',
    shopping: '百貨, 書店, 電器, 書局, 服飾, 五金, 藥妝, 家居',
    health: '藥局, 藥房, 醫院, 診所',
    utilities: '電費, 水費, 電信',
    entertainment: '影城, 戲院, 門票, 博物館',
    office: '郵局, 郵政, 文具, 影印',
    salary: '薪資',
  },
  items: {
    groceries: `鮮奶, 雞蛋, 麵包, 豆漿, 飯糰, 茶葉蛋, 餅乾, 泡麵, 衛生紙, 購物袋, 礦泉水, 鮮乳, 吐司, 蔬菜, 水果, 香蕉,
      蘋果, 膠袋`,
    dining: `桌號, 檯號, 外帶, 便當, 拿鐵, 套餐, 炒飯, 奶茶, 紅茶, 半糖, 少冰, 茶位, 服務費, 枱號, 人數, 牛肉麵, 水餃,
      取餐`,
    transport: '無鉛, 車號, 加油, 車資, 票價, 柴油, 進場, 出場, 里程',
    shopping: '專櫃, 襯衫, 褲, 化妝品, 圖書, 退換貨, 上衣, 外套, 鞋, 襪, 玩具, 電池, 保固',
    health: '膠囊, 處方, 掛號費',
  },
};
