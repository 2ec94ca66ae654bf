import type { CategoryLexicon } from './category-lexicon';

export const UKRAINIAN: CategoryLexicon = {
  merchants: {
    groceries: 'продукти, супермаркет',
    dining: "кав'ярня, їдальня, ресторан, кафе",
    transport: 'таксі, пальне, азс',
    travel: 'готель',
    health: 'аптека',
  },
  items: {
    groceries: 'хліб, сир, ковбаса, молоко, яйця, масло, сметана, банан, яблук*, картопля, цукор, олія, печиво, пакет',
    dining: 'кава, офіціант, чай, борщ, вареники, стіл',
    shopping: 'футболка, шкарпетки, книга',
  },
};
