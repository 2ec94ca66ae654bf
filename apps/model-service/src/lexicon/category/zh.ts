import type { CategoryLexicon } from './category-lexicon';

export const SIMPLIFIED_CHINESE: CategoryLexicon = {
  merchants: {
    groceries: '超市, 便利店, 生鲜, 菜市场, 水果店, 买菜, 购物广场, 大卖场, 商超, 生活超市',
    dining: `餐厅, 餐饮, 饭店, 餐馆, 酒楼, 咖啡, 火锅, 烧烤, 面馆, 小吃, 奶茶, 食堂, 外卖, 午餐, 晚餐, 早餐, 午饭,
      晚饭, 菜馆, 酒家, 饺子, 米线, 麻辣烫, 快餐, 料理, 烤鱼, 烤肉, 茶饮, 美食`,
    transport: '加油站, 停车, 出租车, 出租汽车, 地铁, 公交, 打车, 高铁, 通行费',
    travel: '酒店, 宾馆, 住宿, 机票, 航空',
    shopping: '百货, 服装, 服饰, 书店, 电器, 家居, 专卖店',
    health: '药店, 药房, 医院, 诊所',
    housing: '房租, 物业',
    utilities: '电费, 水费, 话费, 燃气',
    entertainment: '影城, 电影, 门票',
    office: '文具, 办公用品, 快递, 邮政',
    education: '学费',
    insurance: '保险',
    fees: '手续费',
    salary: '工资',
    dividends: '分红',
    interest: '利息',
  },
  items: {
    groceries: `牛奶, 鸡蛋, 面包, 蔬菜, 水果, 酸奶, 饼干, 购物袋, 条码, 猪肉, 苹果, 香蕉, 白菜, 大米, 矿泉水, 方便面,
      薯片, 纸巾, 售出商品`,
    dining: `桌号, 台号, 人数, 菜品, 米饭, 套餐, 堂食, 取餐, 拿铁, 三明治, 餐具, 服务员, 结账单, 点菜, 炒饭, 牛肉面,
      汉堡, 薯条, 美式, 餐位, 就餐, 用餐, 打包, 锅底, 例, 份`,
    transport: '汽油, 柴油, 车号, 里程',
    shopping: '退换货, 耳机, 手环, 充电器',
  },
};
