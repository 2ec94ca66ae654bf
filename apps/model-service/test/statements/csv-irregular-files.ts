/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const IRREGULAR_FILES = [
  {
    name: 'an expense between two accounts, then account balances',
    text: `
      "DATE","TYPE","FROM ACCOUNT","TO ACCOUNT / TO CATEGORY","AMOUNT","CURRENCY","AMOUNT 2","CURRENCY 2","TAGS","NOTES"
      "9/3/26","Expense","Cash","Cafe","4.2","USD","4.2","USD","",""
      "9/15/26","Income","Card","Salary","2500","USD","2500","USD","",""
      "9/21/26","Transfer","Card","Cash","1180.55","USD","1180.55","USD","",""
      ,,,,,,,,,
      "NAME","BALANCE","CURRENCY"
      "Cash","1176.35","USD"
      "Card","1319.45","USD"`,
  },
  {
    name: 'two current balances above the header',
    text: `
      Available Balance,"2,300.00"
      Ledger Balance,"2,315.25"

      Date,Description,Withdrawals,Deposits
      03/09/2026,Corner Cafe,4.20,
      15/09/2026,Acme,,2500.00
      21/09/2026,Rent,1180.55,`,
  },
  {
    name: 'a time and a conversion rate',
    text: `
      "Type","Date","Set Time","Title","Amount","Currency","Exchange Rate","Category Group Name","Category","Account","Notes","Labels","Status"
      "Expense","2026-09-03 08:10:00","08:10","Coffee","-4.20","USD","1.0000000000","Food","Dining","Cash","","","None"
      "Income","2026-09-15 09:00:00","09:00","Acme","2500.00","USD","1.0000000000","Employer","Salary","Bank","","","Cleared"
      "Transfer","2026-09-21 09:00:00","09:00","Move","-1180.55","USD","1.0000000000","(Transfer)","(Transfer)","Bank","","","None"`,
  },
  {
    name: 'single-letter types',
    text: `
      (1)Type,(2)Date,(3)Item or Payee,(4)Amount,(5)Parent Category,(6)Category
      e,09/03/2026,Coffee,4.20,Food,Cafe
      i,09/15/2026,Acme,2500,Work,Projects
      e,09/21/2026,Flat,1180.55,Home,Flat`,
  },
  {
    name: 'separate expense and income accounts',
    text: `
      Id,Currency,Amount,Category,Sub-Category,Date,Expense(Transfer Out),Income(Transfer In),Note,Payee/Payer,uid,Time
      1,USD,4.2,Food,Breakfast,20260903,Cash,,Coffee,,a1,0810
      2,USD,2500,Work,Projects,20260915,,Bank,,Acme,a2,0900
      3,USD,1180.55,Home,Flat,20260921,Bank,,,,a3,0900`,
  },
  {
    name: 'zero-filled titles with spaces',
    text: `
      Posted Account, Posted Transactions Date, Description1, Description2, Description3, Debit Amount, Credit Amount,Balance,Posted Currency,Transaction Type,Local Currency Amount,Local Currency
      "931234 - 12345678","03/09/2026","VDP-CORNER CAFE","","","4.20",,"995.80",EUR,"Debit"," 4.20",EUR
      "931234 - 12345678","15/09/2026","ACME","","",,"2,500.00","3495.80",EUR,"Credit"," 2,500.00",EUR
      "931234 - 12345678","16/09/2026","Interest Rate","","","0.00",,"",EUR,"Debit"," 0.00",EUR
      "931234 - 12345678","21/09/2026","D/D OAK","","","1,180.55",,"2315.25",EUR,"Debit"," 1,180.55",EUR`,
  },
  {
    name: 'German with payer and payee and a balance above',
    text: `
      "Girokonto";"DE02120300000000202051"
      ""
      "Kontostand vom 30.09.2026:";"2.315,25 €"
      ""
      "Buchungsdatum";"Wertstellung";"Status";"Zahlungspflichtige*r";"Zahlungsempfänger*in";"Verwendungszweck";"Umsatztyp";"IBAN";"Betrag (€)";"Gläubiger-ID"
      "21.09.26";"21.09.26";"Gebucht";"Sam";"Eiche";"Miete";"Ausgang";"";"-1.180,55";""
      "15.09.26";"15.09.26";"Gebucht";"Acme";"Sam";"Lohn";"Eingang";"";"2.500";""
      "03.09.26";"03.09.26";"Gebucht";"Sam";"Eckcafe";"";"Ausgang";"";"-4,2";""`,
  },
  {
    name: 'German with balances above and below',
    text: `
      ;
      "Umsätze Girokonto";"Zeitraum: 30 Tage";
      "Neuer Kontostand";"2.315,25 EUR";

      "Buchungstag";"Wertstellung (Valuta)";"Vorgang";"Buchungstext";"Umsatz in EUR";
      "21.09.2026";"22.09.2026";"Lastschrift / Belastung";"Auftraggeber: Eiche Buchungstext: Miete";"-1.180,55";
      "15.09.2026";"15.09.2026";"Übertrag / Überweisung";"Auftraggeber: Acme Buchungstext: Lohn";"2.500,00";
      "03.09.2026";"03.09.2026";"Kartenverfügung";"Buchungstext: Eckcafe";"-4,20";

      "Alter Kontostand";"1.000,00 EUR";`,
  },
  {
    name: 'Swiss with three dates and a partial amount',
    text: `
      Date d'évaluation;Monn.;Date du;Date au;Description;Date de conclusion;Date de comptabilisation;Date de valeur;Description 1;N° de transaction;Sous-montant;Débit;Crédit;Solde
      30.09.2026;CHF;01.09.2026;30.09.2026;Compte privé;03.09.2026;03.09.2026;04.09.2026;Café du Coin;A1;;4.20;;995.80
      30.09.2026;CHF;01.09.2026;30.09.2026;Compte privé;15.09.2026;15.09.2026;15.09.2026;Acme;A2;;;2'500.00;3'495.80
      30.09.2026;CHF;01.09.2026;30.09.2026;Compte privé;21.09.2026;21.09.2026;21.09.2026;Chêne;A3;;1'180.55;;2'315.25`,
  },
  {
    name: 'a foreign amount and its currency',
    text: `
      "Date","Payee","Account number","Transaction type","Payment reference","Amount (EUR)","Amount (Foreign Currency)","Type Foreign Currency","Exchange Rate"
      "2026-09-03","Corner Cafe","","MasterCard Payment","","-4.2","-720.0","JPY","171.4"
      "2026-09-15","Acme","DE02120300000000202051","Income","Pay","2500.0","","",""
      "2026-09-21","Oak","DE02120300000000202051","Outgoing Transfer","Flat","-1180.55","","",""`,
  },
  {
    name: 'an amount column for each currency',
    text: `
      "Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"
      Chequing,01234-5678901,9/3/2026,,"IDP PURCHASE","CORNER CAFE",-4.20,,
      Chequing,01234-5678901,9/15/2026,,"DEPOSIT","ACME",2500.00,,
      Savings,01234-5678902,9/21/2026,,"PAYMENT","OAK",,-1180.55,`,
  },
  {
    name: 'a card without a header, with positive purchases',
    text: `
      03/09/2026,"Reference: AT262460001"," 4.20","STARBUCKS LONDON","Process Date 04/09/2026"
      15/09/2026,"Reference: AT262580002","-2500.00","PAYMENT RECEIVED - THANK YOU",""
      21/09/2026,"Reference: AT262640003"," 1180.55","BRITISH AIRWAYS",""`,
  },
  {
    name: 'unsigned amounts with named kinds of payment',
    text: `
      Date,Status,Transaction Type,Reference,Description,Amount (RM),Wallet Balance
      3/9/2026,Success,DuitNow QR,20260903101,Corner Cafe,RM4.20,RM995.80
      15/9/2026,Success,Reload,20260915101,Online banking,RM2500.00,RM3495.80
      21/9/2026,Success,Transfer to Wallet,20260921101,Oak,RM1180.55,RM2315.25`,
  },
  {
    name: 'signs after the amounts',
    text: `
      ENTRY DATE,TRANSACTION DESCRIPTION,TRANSACTION AMOUNT,STATEMENT BALANCE
      ,BEGINNING BALANCE,,"1,000.00"
      03/09/26,SALE DEBIT CORNER CAFE,4.20-,995.80
      15/09/26,IBG ACME,"2,500.00+","3,495.80"
      21/09/26,TRANSFER FR A/C OAK,"1,180.55-","2,315.25"`,
  },
  {
    name: 'signed amounts beside a type that names the payment scheme',
    text: `
      Date,Type,Description,Amount
      2026-09-03,Credit,Corner Cafe,-4.20
      2026-09-15,Debit,Acme,2500.00
      2026-09-21,Debit,Oak,-1180.55`,
  },
  {
    name: "a broker's cash account",
    text: `
      datetime,date,account_type,category,type,name,shares,price,amount,fee,tax,currency,original_amount,original_currency,fx_rate
      2026-09-03T08:10:00.123Z,2026-09-03,DEFAULT,CASH,CARD_TRANSACTION,Corner Cafe,,,-4.200000,,,EUR,,,
      2026-09-15T08:10:00.123Z,2026-09-15,DEFAULT,CASH,CUSTOMER_INBOUND,Sam,,,2500.000000,,,EUR,,,
      2026-09-21T08:10:00.123Z,2026-09-21,DEFAULT,TRADING,BUY,World ETF,5,236.11,-1180.550000,,,EUR,,,`,
  },
  {
    name: 'a price, a quantity and a total',
    text: `
      Date,Item,Price,Qty,Total
      2026-09-03,Coffee,4.20,2,8.40
      2026-09-21,Books,10.00,3,30.00`,
    expected: ['2026-09-03 -8.40', '2026-09-21 -30.00'],
  },
  {
    name: 'a Japanese card without a header',
    text: `
      山田 太郎 様,4980-00**-****-****,カード
      2026/09/03,カフェ,420,１,１,420,
      2026/09/21,さくら書店,11800,１,１,11800,
      ,,,,,12220,`,
    expected: ['2026-09-03 -420.00', '2026-09-21 -11800.00'],
  },
];
