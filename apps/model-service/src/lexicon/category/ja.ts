import type { CategoryLexicon } from './category-lexicon';

export const JAPANESE: CategoryLexicon = {
  merchants: {
    groceries: 'スーパー, コンビニ, 食品館, 青果, 精肉, 生鮮, マート',
    dining: 'レストラン, カフェ, 珈琲, 喫茶, 居酒屋, 食堂, ラーメン, 寿司, 焼肉, ダイニング, ランチ, 飲食',
    transport: 'タクシー, 駐車場, パーキング, 給油, ガソリン, 乗車券, 鉄道, 高速道路',
    travel: 'ホテル, 旅館, 宿泊',
    shopping: '百貨店, 書店, ホームセンター, 家電',
    health: '薬局, ドラッグ, 病院, クリニック, 歯科',
    housing: '家賃',
    utilities: '電気料金, 水道, ガス料金',
    entertainment: '映画, シネマ, カラオケ, 入場料',
    office: '郵便, 切手, 文房具',
    insurance: '保険',
    fees: '手数料',
    salary: '給与, 給料',
    dividends: '配当',
  },
  items: {
    groceries: `牛乳, 食パン, 野菜, 豆腐, 納豆, たまご, ヨーグルト, おにぎり, レジ袋, 軽減税率, たまねぎ, にんじん,
      キャベツ, トマト, バナナ, もやし, 豚肉, 国産, 惣菜, 菓子`,
    dining: `テーブル, 名様, 定食, ドリンク, コーヒー, 生ビール, うどん, 丼, 店内, 伝票, 人数, セット, 大盛, 餃子,
      カレー, パスタ, ラテ, ブレンド, テイクアウト`,
    transport: 'レギュラー, 軽油, 運賃, 入庫, 出庫, 駐車, 車番, 料金所',
  },
};
