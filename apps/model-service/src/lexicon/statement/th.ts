import type { StatementLexicon } from './statement-lexicon';

export const THAI: StatementLexicon = {
  titles: {
    date: 'วันที่, วัน เดือน ปี',
    transactionDate: 'วันที่ทำรายการ, วันที่ใช้บัตร',
    description: 'รายการ, รายละเอียด, คำอธิบาย',
    note: 'หมายเหตุ',
    amount: 'จำนวนเงิน',
    debit: 'ถอน, ถอนเงิน, รายจ่าย, เงินออก, เดบิต',
    credit: 'ฝาก, ฝากเงิน, รายรับ, เงินเข้า, เครดิต',
    balance: 'คงเหลือ, ยอดคงเหลือ',
    currency: 'สกุลเงิน',
    type: 'ประเภท',
    category: 'หมวดหมู่',
    account: 'บัญชี, ช่องทาง',
    identifier: 'เลขที่',
  },
  phrases: {
    statement: 'รายการเดินบัญชี',
    invoice: 'ใบกำกับภาษี, ใบเสร็จ',
    opening: 'ยอดยกมา',
    closing: 'ยอดยกไป',
    total: 'รวม, ยอดรวม',
    income: 'เงินเดือน, รับโอน',
    refund: 'คืนเงิน',
    fee: 'ค่าธรรมเนียม',
    cardRepayment: 'ชำระบัตรเครดิต',
    cashWithdrawal: 'ถอนเงินสด',
  },
  prefixes: 'ชำระเงิน, โอนเงิน',
};
