import type { StatementLexicon } from './statement-lexicon';

export const TRADITIONAL_CHINESE: StatementLexicon = {
  titles: {
    date: '入帳日, 記帳日, 帳務日期',
    transactionDate: '消費日, 交易時間',
    description: '說明, 詳情, 進支詳情, 交易說明, 項目',
    note: '備註',
    debit: '提取, 提款, 提出, 轉出',
    credit: '存款, 轉入',
    balance: '餘額, 結餘',
    currency: '幣別, 貨幣, 幣種',
    category: '類別',
    account: '帳戶, 戶口, 帳號',
    identifier: '號碼, 編號',
    secondary: '外幣',
  },
  phrases: {
    statement: '對帳單, 結單, 交易明細',
    cardStatement: '信用額度, 最低應繳, 最低還款',
    invoice: '發票, 單價',
    opening: '承上結餘, 承前結餘, 上期結餘, 期初餘額',
    closing: '期末餘額, 戶口結餘, 本期應繳',
    total: '總計, 總額',
    income: '薪資, 薪金',
    refund: '退貨',
    fee: '手續費',
    cardRepayment: '信用卡款, 信用卡還款',
    cashWithdrawal: '現金提款, 自動櫃員機',
  },
  prefixes: '轉帳, 簽帳消費',
};
