import type { StatementLexicon } from './statement-lexicon';

export const VIETNAMESE: StatementLexicon = {
  titles: {
    date: 'ngày, thời gian',
    transactionDate: 'ngày giao dịch',
    valueDate: 'ngày hiệu lực',
    description: 'nội dung, mô tả, diễn giải, chi tiết',
    note: 'ghi chú',
    amount: 'số tiền',
    debit: 'ghi nợ, phát sinh nợ, tiền ra, khoản chi, rút ra',
    credit: 'ghi có, phát sinh có, tiền vào, khoản thu, gửi vào',
    balance: 'số dư',
    currency: 'loại tiền, tiền tệ',
    category: 'danh mục, nhóm',
    account: 'tài khoản',
    identifier: 'stt, số tham chiếu, mã giao dịch',
  },
  phrases: {
    statement: 'sao kê',
    invoice: 'hóa đơn, đơn giá',
    opening: 'số dư đầu kỳ',
    closing: 'số dư cuối kỳ',
    total: 'tổng cộng, tổng số, tổng phát sinh',
    income: 'lương',
    refund: 'hoàn tiền',
    cashWithdrawal: 'rút tiền',
  },
  prefixes: 'thanh toán, chuyển khoản, chuyển tiền',
};
