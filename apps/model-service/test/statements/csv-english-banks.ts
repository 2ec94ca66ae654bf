/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const ENGLISH_BANK_FILES = [
  {
    name: 'a US current account with a trailing delimiter',
    text: `
      Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
      DEBIT,09/21/2026,"OAK PROPERTY RENT PPD ID: 123456",-1180.55,ACH_DEBIT,2315.25,,
      CREDIT,09/15/2026,"ACME PAYROLL",2500.00,ACH_CREDIT,3495.80,,
      DEBIT,09/03/2026,"CORNER CAFE 09/02",-4.20,DEBIT_CARD,995.80,,`,
  },
  {
    name: 'a card with negative purchases',
    text: `
      Transaction Date,Post Date,Description,Category,Type,Amount,Memo
      09/03/2026,09/04/2026,CORNER CAFE,Food & Drink,Sale,-4.20,
      09/15/2026,09/15/2026,Payment Thank You-Mobile,,Payment,2500.00,
      09/21/2026,09/23/2026,DELTA AIR,Travel,Sale,-1180.55,`,
  },
  {
    name: 'a card with positive purchases',
    text: `
      Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD),Purchased By
      09/03/2026,09/04/2026,CORNER CAFE 12 MAIN ST,Corner Cafe,Restaurants,Purchase,4.20,Sam
      09/15/2026,09/15/2026,ACH DEPOSIT INTERNET TRANSFER,Ach Deposit,Payment,Payment,-2500.00,Sam
      09/21/2026,09/23/2026,ZORBEX,Zorbex,Other,Purchase,1180.55,Sam`,
  },
  {
    name: 'a card with nothing but signs and a payment row',
    text: `
      Date,Description,Amount
      09/03/2026,QUUX 123,4.20
      09/15/2026,ONLINE PAYMENT,-2500.00
      09/21/2026,BEST BUY 0042,1180.55`,
  },
  {
    name: 'negative credits in their own column',
    text: `
      Status,Date,Description,Debit,Credit,Member Name
      Cleared,09/03/2026,CORNER CAFE,4.20,,SAM
      Cleared,09/15/2026,AUTOPAY 999,,-2500.00,SAM
      Cleared,09/21/2026,DELTA AIR,1180.55,,SAM`,
  },
  {
    name: 'a summary table above the rows',
    text: `
      Description,,Summary Amt.
      Beginning balance as of 09/01/2026,,"1,000.00"
      Total credits,,"2,500.00"
      Total debits,,"-1,184.75"
      Ending balance as of 09/30/2026,,"2,315.25"

      Date,Description,Amount,Running Bal.
      09/01/2026,Beginning balance as of 09/01/2026,,"1,000.00"
      09/03/2026,CORNER CAFE,"-4.20","995.80"
      09/15/2026,ACME DES:PAYROLL,"2,500.00","3,495.80"
      09/21/2026,OAK PROPERTY,"-1,180.55","2,315.25"`,
  },
  {
    name: 'no header, with filler columns',
    text: `
      "09/03/2026","-4.20","*","","PURCHASE AUTHORIZED ON 09/02 CORNER CAFE"
      "09/15/2026","2500.00","*","","ACME"
      "09/21/2026","-1180.55","*","1042","CHECK # 1042"`,
  },
  {
    name: 'no header, with debit, credit and balance',
    text: `
      09/03/2026,CORNER CAFE,4.20,,995.80
      09/15/2026,ACME,,2500.00,3495.80
      09/21/2026,OAK PROPERTY,1180.55,,2315.25`,
  },
  {
    name: 'no header, newest first',
    text: `
      21/09/2026,"-1180.55","Oak Property","+2315.25"
      15/09/2026,"+2500.00","Acme","+3495.80"
      03/09/2026,"-4.20","Corner Cafe","+995.80"`,
  },
  {
    name: 'unsigned amounts with a type column',
    text: `
      Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
      1234,Oak Property,09/21/26,Debit,1180.55,2315.25
      1234,Acme,09/15/26,Credit,2500,3495.8
      1234,Corner Cafe,09/03/26,Debit,4.2,995.8`,
  },
  {
    name: 'unsigned amounts with only a running balance',
    text: `
      Date,Narrative,Amount,Balance
      03 Sep 2026,Corner Cafe,4.20,995.80
      15 Sep 2026,Acme,2500.00,3495.80
      21 Sep 2026,Oak Property,1180.55,2315.25`,
  },
  {
    name: 'a sort code that resembles a date',
    text: `
      Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance
      21/09/2026,SO,'11-02-23,12345678,OAK PROPERTY,1180.55,,2315.25
      15/09/2026,BGC,'11-02-23,12345678,ACME,,2500.00,3495.80
      03/09/2026,DEB,'11-02-23,12345678,CORNER CAFE,4.20,,995.80`,
  },
  {
    name: 'a memo as the only text',
    text: `
      Number,Date,Account,Amount,Subcategory,Memo
      0,03/09/2026,20-11-22 12345678,-4.20,Debit,CORNER CAFE
      0,15/09/2026,20-11-22 12345678,2500.00,Counter Credit,ACME
      0,21/09/2026,20-11-22 12345678,-1180.55,Standing Order,OAK PROPERTY`,
  },
  {
    name: "local amounts beside the account's",
    text: `
      Transaction ID,Date,Time,Type,Name,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Money Out,Money In
      tx_1,03/09/2026,08:10:00,Card payment,Corner Cafe,Eating out,-4.20,GBP,-4.90,EUR,,-4.20,
      tx_2,15/09/2026,09:00:00,Bacs,Acme,Income,2500.00,GBP,2500.00,GBP,,,2500.00
      tx_3,21/09/2026,09:00:00,Faster payment,Oak Property,Bills,-1180.55,GBP,-1180.55,GBP,,-1180.55,`,
  },
  {
    name: 'a reverted payment',
    text: `
      Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
      CARD_PAYMENT,Current,2026-09-03 08:10:00,2026-09-03 18:10:00,Corner Cafe,-4.20,0.00,EUR,COMPLETED,995.80
      CARD_PAYMENT,Current,2026-09-04 08:10:00,,Uber,-1.00,0.00,EUR,REVERTED,
      TOPUP,Current,2026-09-15 09:00:00,2026-09-15 09:00:01,Payment from Acme,2500.00,0.00,EUR,COMPLETED,3495.80
      TRANSFER,Current,2026-09-21 09:00:00,2026-09-21 09:00:01,To Oak Property,-1180.55,0.00,EUR,COMPLETED,2315.25`,
  },
  {
    name: 'source and target amounts with a direction',
    text: `
      ID,Status,Direction,Created on,Finished on,Source fee amount,Source fee currency,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency,Exchange rate
      CARD-1,COMPLETED,OUT,2026-09-03 08:10:00,2026-09-03 08:10:00,0.00,EUR,Sam,4.20,EUR,Corner Cafe,4.90,USD,1.1667
      TRANSFER-2,COMPLETED,IN,2026-09-15 09:00:00,2026-09-15 09:00:00,,,Acme,2500.00,EUR,Sam,2500.00,EUR,1
      TRANSFER-3,COMPLETED,OUT,2026-09-21 09:00:00,2026-09-21 09:00:00,0.00,EUR,Sam,1180.55,EUR,Oak Property,1180.55,EUR,1`,
  },
  {
    name: 'a payment app with balance rows',
    text: `
      Account Statement - (@sam) ,,,,,,,,,,
      Account Activity,,,,,,,,,,
      ,ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Beginning Balance,Ending Balance
      ,,,,,,,,,,"$1,000.00",
      ,4012345678901234567,2026-09-03T08:10:00,Payment,Complete,Coffee,Sam,Alex,- $4.20,,,
      ,4012345678901234568,2026-09-15T09:00:00,Payment,Complete,Car,Kim,Sam,"+ $2,500.00",,,
      ,4012345678901234569,2026-09-21T09:00:00,Charge,Complete,Rent,Alex,Sam,"- $1,180.55",,,
      ,,,,,,,,,,,"$2,315.25"`,
  },
  {
    name: 'an Indian account with rules and a summary below',
    text: `
      Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance
      ********,********,********,********,********,********,********
      03/09/26,UPI-CORNER CAFE-cafe@okbank,0000412345678901,03/09/26,4.20,,"1,00,995.80"
      15/09/26,NEFT CR-ACME,0000412345678902,15/09/26,,"2,500.00","1,03,495.80"
      21/09/26,IMPS-OAK PROPERTY,0000412345678903,21/09/26,"1,180.55",,"1,02,315.25"
      STATEMENT SUMMARY :-,,,,,,
      Opening Balance,,,,Debits,Credits,Closing Bal
      "1,01,000.00",,,,"1,184.75","2,500.00","1,02,315.25"`,
  },
  {
    name: 'Dr and Cr in two columns',
    text: `
      Sl. No.,Transaction Date,Description,Amount,Dr / Cr,Balance,Dr / Cr
      1,03-09-2026,CORNER CAFE,4.20,DR,995.80,CR
      2,15-09-2026,ACME,"2,500.00",CR,"3,495.80",CR
      3,21-09-2026,OAK PROPERTY,"1,180.55",DR,"2,315.25",CR`,
  },
  {
    name: 'parentheses and a total row',
    text: `
      Date,Payee,Amount
      "Sep 3, 2026",Corner Cafe,($4.20)
      "Sep 15, 2026",Acme,"$2,500.00"
      "Sep 21, 2026",Oak Property,"($1,180.55)"
      Total,,"$1,315.25"`,
  },
  {
    name: 'two accounts with different columns',
    text: `
      Everyday account
      Date,Description,Amount
      2026-09-03,Corner Cafe,-4.20
      2026-09-15,Acme,2500.00

      Bills account
      Date,Reference,Description,Paid out,Paid in
      2026-09-21,77,Oak Property,1180.55,`,
  },
  {
    name: 'snake-case titles with a signed and an unsigned amount',
    text: `
      transaction_id,booking_date,value_date,description,counterparty,debit_credit,amount,currency,balance_after
      T1,2026-09-03,2026-09-04,Card purchase,Corner Cafe,DBIT,4.20,EUR,995.80
      T2,2026-09-15,2026-09-16,Transfer,Acme,CRDT,2500.00,EUR,3495.80
      T3,2026-09-21,2026-09-22,Transfer,Oak Property,DBIT,1180.55,EUR,2315.25`,
  },
];
