import type { StatementLexicon } from './statement-lexicon';

export const HEBREW: StatementLexicon = {
  titles: {
    date: 'תאריך',
    transactionDate: 'תאריך עסקה, תאריך רכישה',
    valueDate: 'תאריך ערך, יום ערך, תאריך חיוב',
    merchant: 'שם בית העסק, שם בית עסק, בית עסק',
    description: 'תיאור, תאור, פרטים, הפעולה, פעולה',
    note: 'הערות',
    amount: 'סכום, סכום חיוב',
    debit: 'חובה, בחובה, הוצאה',
    credit: 'זכות, בזכות, הכנסה',
    balance: 'יתרה, היתרה',
    currency: 'מטבע, מטבע חיוב',
    category: 'קטגוריה, ענף',
    account: 'חשבון, כרטיס',
    identifier: 'אסמכתא, אסמכתה, מספר',
  },
  phrases: {
    statement: 'דף חשבון, תנועות בחשבון',
    invoice: 'חשבונית, קבלה',
    opening: 'יתרת פתיחה, יתרה קודמת',
    closing: 'יתרת סגירה',
    total: 'סה"כ',
    income: 'משכורת',
    refund: 'החזר, ביטול עסקה',
    fee: 'עמלה, עמלת',
    cashWithdrawal: 'משיכת מזומן, כספומט',
  },
  prefixes: 'הוראת קבע, העברה',
};
