import type { CategoryLexicon } from './category-lexicon';

export const THAI: CategoryLexicon = {
  merchants: {
    groceries: 'ซูเปอร์มาร์เก็ต, มินิมาร์ท, ตลาด',
    dining: 'ร้านอาหาร, ภัตตาคาร, ครัว, คาเฟ่, กาแฟ, ชาบู, หมูกระทะ',
    transport: 'ปั๊มน้ำมัน, ที่จอดรถ, ทางด่วน, แท็กซี่',
    travel: 'โรงแรม, รีสอร์ท',
    health: 'ร้านยา, เภสัช, โรงพยาบาล, คลินิก',
    office: 'ไปรษณีย์, เครื่องเขียน',
  },
  items: {
    groceries: 'ขนม, ขนมปัง, ไข่ไก่, นมสด, ผลไม้',
    dining: 'โต๊ะ, ข้าวผัด, ต้มยำ, ส้มตำ, ก๋วยเตี๋ยว, ทอด, ผัด',
    transport: 'ดีเซล, แก๊สโซฮอล์',
  },
};
