import type { CategoryLexicon } from './category-lexicon';

export const ARABIC: CategoryLexicon = {
  merchants: {
    groceries: 'سوبر ماركت, ماركت, هايبر, بقالة, أسواق, تموينات, مخبز, جزارة',
    dining: 'مطعم, مطاعم, مقهى, كافيه, كافيتريا, مشويات, حلويات',
    transport: 'محطة وقود, بنزين, وقود, تاكسي, مواقف',
    travel: 'فندق, طيران',
    shopping: 'ملابس, أحذية, إلكترونيات',
    health: 'صيدلية, صيدليات, مستشفى, عيادة',
    housing: 'إيجار',
    utilities: 'كهرباء',
    office: 'قرطاسية, مكتبة',
    insurance: 'تأمين',
    salary: 'راتب',
  },
  items: {
    groceries: 'حليب, لبن, خبز, بيض, جبنة, جبن, سكر, زيت, أرز, زبادي, مكرونة',
    dining: 'طاولة, وجبة, شاورما, برجر, بيتزا, ساندوتش, قهوة, سلطة, سفري, صالة',
    health: 'أقراص, كبسول',
  },
};
