import type { CategoryLexicon } from './category-lexicon';

export const VIETNAMESE: CategoryLexicon = {
  merchants: {
    groceries: 'siêu thị, tạp hóa, bách hóa',
    dining: 'nhà hàng, quán ăn, cà phê, trà sữa',
    transport: 'xăng dầu, gửi xe',
    travel: 'khách sạn',
    shopping: 'nhà sách, điện máy, thời trang',
    health: 'nhà thuốc, bệnh viện',
    office: 'văn phòng phẩm, bưu điện',
  },
  items: {
    groceries: 'sữa, trứng, rau, thịt, sữa chua, mì gói, nước mắm, dầu ăn, gạo, kẹo, cà chua, bột giặt',
    dining: 'phở, bún, lẩu, bia, bánh mì, nướng, cơm, trà, gỏi, chiên, xào, khăn lạnh, sinh tố, bàn số',
    transport: 'xăng',
    shopping: 'áo, giày, sách, đổi trả, bảo hành',
  },
};
