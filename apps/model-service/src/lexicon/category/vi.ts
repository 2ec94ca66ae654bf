import type { CategoryLexicon } from './category-lexicon';

export const VIETNAMESE: CategoryLexicon = {
  merchants: {
    groceries: 'siêu thị, tạp hóa, bách hóa, cửa hàng tiện lợi, thực phẩm',
    dining: 'nhà hàng, quán ăn, cà phê, trà sữa, quán, ẩm thực, tiệm bánh, phục vụ',
    transport: 'xăng dầu, gửi xe, bãi xe, giữ xe, trạm thu phí, vé xe',
    travel: 'khách sạn, nhà nghỉ',
    shopping: 'nhà sách, điện máy, thời trang, mỹ phẩm, nội thất',
    health: 'nhà thuốc, bệnh viện, phòng khám',
    utilities: 'tiền điện, tiền nước',
    entertainment: 'rạp chiếu phim, bảo tàng, vé tham quan',
    office: 'văn phòng phẩm, bưu điện',
  },
  items: {
    groceries: `sữa, trứng, rau, thịt, sữa chua, mì gói, nước mắm, dầu ăn, gạo, kẹo, cà chua, bột giặt, sữa tươi,
      trứng gà, bánh quy, khoai tây, hành lá, thịt heo, nước giặt, túi`,
    dining: `phở, bún, lẩu, bia, bánh mì, nướng, gỏi, chiên, xào, khăn lạnh, sinh tố, bàn số, số bàn, trà đá, trà đào,
      nước ép, tên món, hải sản, cơm tấm, cơm gà, cơm chiên, cơm trắng`,
    transport: 'xăng, biển số, cước',
    shopping: 'áo, giày, sách, đổi trả, bảo hành, áo thun, áo khoác, quần jean, đồ chơi',
    health: 'thuốc, viên nén',
  },
};
