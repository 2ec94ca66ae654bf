/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const TRACKER_FILES = [
  {
    name: 'a debit or credit type',
    text: `
      "Date","Description","Original Description","Amount","Transaction Type","Category","Account Name","Labels","Notes"
      "9/03/2026","Corner Cafe","CORNER CAFE 123","4.20","debit","Coffee Shops","Checking","",""
      "9/15/2026","Acme","ACME PPD","2500.00","credit","Paycheck","Checking","",""
      "9/21/2026","Oak Property","OAK PROP","1180.55","debit","Mortgage & Rent","Checking","",""`,
  },
  {
    name: 'an abbreviated expense type',
    text: `
      Period,Accounts,Category,Subcategory,Note,USD,Income/Expense,Description,Amount,Currency,Accounts
      09/03/2026 08:10:00,Cash,Food,,Coffee,4.2,Exp.,,4.2,USD,4.2
      09/15/2026 09:00:00,Bank,Other,,Acme,2500,Income,,2500,USD,2500
      09/21/2026 09:00:00,Bank,Household,,Flat,1180.55,Exp.,,1180.55,USD,1180.55`,
  },
  {
    name: 'timestamps with an offset',
    text: `
      Date,Wallet,Type,"Category name",Amount,Currency,Note,Labels,Author
      2026-09-03T08:10:00+00:00,Cash,Expense,"Food & Drink",-4.20000000,EUR,Coffee,,Sam
      2026-09-15T09:00:00+00:00,Bank,Income,Salary,2500.00000000,EUR,,,Sam
      2026-09-21T09:00:00+00:00,Bank,Expense,Home,-1180.55000000,EUR,,,Sam`,
  },
  {
    name: 'expense and income columns beside a main currency',
    text: `
      Date,Account,Category,Tags,Expense amount,Income amount,Currency,In main currency,Main currency,Description
      9/3/26,Cash,Food,coffee,4.20,0,EUR,4.90,USD,
      9/15/26,Bank,Salary,,0,"2,500.00",EUR,"2,916.00",USD,
      9/21/26,Bank,Home,rent,"1,180.55",0,EUR,"1,377.00",USD,`,
  },
  {
    name: 'a row number and a category without a payee',
    text: `
      Id,Date,Category,Amount,Currency,Note,Wallet
      1,03/09/2026,Cafe,-4.2,USD,,Cash
      2,15/09/2026,Salary,2500,USD,,Bank
      3,21/09/2026,Rentals,-1180.55,USD,,Bank`,
  },
  {
    name: 'converted amounts under a repeated title',
    text: `
      date,account,category,amount,currency,converted amount,currency,description
      03/09/2026,Cash,Eating out,-4.2,EUR,-4.9,USD,
      15/09/2026,Card,Salary,"2,500",EUR,"2,916",USD,
      21/09/2026,Card,House,"-1,180.55",EUR,"-1,377.1",USD,`,
  },
  {
    name: 'a self-hosted ledger',
    text: `
      user_id,group_id,created_at,updated_at,type,amount,foreign_amount,currency_code,description,date,source_name,destination_name,category
      1,10,2026-10-01T10:00:00+02:00,2026-10-01T10:00:00+02:00,Withdrawal,-4.200000000000,,EUR,Coffee,2026-09-03T00:00:00+02:00,Checking,Corner Cafe,
      1,11,2026-10-01T10:00:00+02:00,2026-10-01T10:00:00+02:00,Deposit,2500.000000000000,,EUR,Pay,2026-09-15T00:00:00+02:00,Acme,Checking,
      1,12,2026-10-01T10:00:00+02:00,2026-10-01T10:00:00+02:00,Withdrawal,-1180.550000000000,,EUR,Flat,2026-09-21T00:00:00+02:00,Checking,Oak Property,`,
  },
  {
    name: 'a numeric payment code',
    text: `
      date;payment;info;payee;memo;amount;category;tags
      03-09-26;6;;Corner Cafe;;-4,20;Food;
      15-09-26;4;;Acme;;2500,00;Wage;
      21-09-26;7;;Oak Property;;-1180,55;Rent;`,
  },
  {
    name: 'shared expenses',
    text: `
      Date,Description,Category,Cost,Currency,Sam,Alex
      2026-09-03,Coffee,Dining out,4.20,USD,2.10,-2.10
      2026-09-21,Flat,Rent,1180.55,USD,-590.27,590.27

      2026-09-30,Total balance, , ,USD,-588.17,588.17`,
    expected: ['2026-09-03 -4.20', '2026-09-21 -1180.55'],
  },
  {
    name: 'Unix times',
    text: `
      timestamp,title,amount,type
      1788423000000,Coffee,4.2,EXPENSE
      1789462800000,Acme,2500,INCOME
      1789981200000,Flat,1180.55,EXPENSE`,
  },
  {
    name: 'spreadsheet serial dates',
    text: `
      Date,Item,Amount
      46268,Coffee,-4.2
      46280,Acme,2500
      46286,Flat,-1180.55`,
  },
  {
    name: 'an unsigned list with an income category',
    text: `
      Date,Item,Category,Amount
      "Thursday, 3 September 2026",Coffee,Food,4.20
      "Tuesday, 15 September 2026",Acme,Salary,2500
      "Monday, 21 September 2026",Flat,Home,1180.55`,
  },
  {
    name: 'a sheet with each date once',
    text: `
      When,What,Cost
      2026-09-03,Coffee,4.20
      ,Lunch,9
      ,Bus,2.50
      2026-09-21,Books,30
      ,,45.70`,
    expected: ['2026-09-03 -4.20', '2026-09-03 -9.00', '2026-09-03 -2.50', '2026-09-21 -30.00'],
  },
];
