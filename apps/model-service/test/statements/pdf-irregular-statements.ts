/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const IRREGULAR_STATEMENTS = [
  {
    name: 'a running list followed by the same rows by kind',
    text: `
      Statement Date: September 30, 2026
      Beginning balance      $1,000.00
      Ending balance         $2,315.25

      Account Transactions by date with daily balance information
      Date    Description              Debit       Credit      Balance
      09/03   POS PURCHASE              4.20                    995.80
      09/15   PREAUTHORIZED CREDIT               2,500.00     3,495.80
      09/21   CHECK 1042            1,180.55                  2,315.25

      Deposits and Other Credits
      Date    Description                                       Amount
      09/15   PREAUTHORIZED CREDIT                            2,500.00

      Withdrawals and Other Debits
      Date    Description                                       Amount
      09/03   POS PURCHASE CORNER CAFE                            4.20`,
  },
  {
    name: 'a count and a sum under a section of one row',
    text: `
      Checking statement     For the period 09/01/2026 to 09/30/2026

      Other Debits
      Date          Description                            Amount
      09/21/2026    WIRE FEE                               $25.00
                                        1 item(s) totaling $25.00`,
    expected: ['2026-09-21 -25.00'],
  },
  {
    name: 'card terms only in a dated total',
    text: `
      Fatura 09/2026
      03/09 PADARIA SOL 4,20
      21/09 POSTO NORTE 80,55
      30/09 TOTAL DA FATURA 84,75`,
    expected: ['2026-09-03 -4.20', '2026-09-21 -80.55'],
  },
  {
    name: 'amounts before the descriptions',
    text: `
      Checking statement     For the period 09/01/2026 to 09/30/2026

      Deposits and Other Additions                    There was 1 Deposit or Other
      Date        Amount   Description                Addition totaling $2,500.00.
      09/15     2,500.00   Direct Deposit Acme

      Banking/Debit Card Withdrawals and Purchases
      Date        Amount   Description
      09/03         4.20   1234 Debit Card Purchase Corner Cafe
      09/21     1,180.55   1234 Debit Card Purchase Oak

      Daily Balance Detail
      Date      Balance     Date      Balance
      09/03      995.80     09/21    2,315.25`,
  },
  {
    name: 'a card with sections under one header',
    text: `
      Account Summary                             Payment Information
      Previous Balance          $3,000.00         New Balance Total     $1,684.75
      Payments and Other Credits  -$2,500.00      Minimum Payment Due      $35.00
      Statement Closing Date   09/27/2026         Payment Due Date     10/22/2026

      Transaction   Posting                               Reference   Account
      Date          Date      Description                 Number      Number        Amount         Total
                              Payments and Other Credits
      09/15         09/15     Online payment from CHK     1234        5678       -2,500.00
                              TOTAL PAYMENTS AND OTHER CREDITS FOR THIS PERIOD                -$2,500.00

                              Purchases and Adjustments
      09/03         09/04     CORNER CAFE                 2345        5678            4.20
      09/21         09/22     DELTA AIR                   3456        5678        1,180.55
                              ARRIVAL DATE 10/05/26
                              TOTAL PURCHASES AND ADJUSTMENTS FOR THIS PERIOD                  $1,184.75

                              Interest Charged
      09/27         09/27     INTEREST CHARGED ON PURCHASES                           0.00`,
  },
  {
    name: 'a card with a sidebar',
    text: `
      Visa STATEMENT FROM AUG 28 TO SEP 27, 2026
      PREVIOUS STATEMENT BALANCE                      $3,000.00        IMPORTANT INFORMATION
      TRANSACTION  POSTING                                             Points earned         1,184
      DATE         DATE      ACTIVITY DESCRIPTION    AMOUNT ($)        Minimum payment      $10.00
      SEP 03       SEP 04    CORNER CAFE TORONTO ON       $4.20        Payment due date     OCT 22, 2026
                             74510000000000000000001                   Credit limit      $5,000.00
      SEP 15       SEP 15    PAYMENT - THANK YOU     -$2,500.00        Available credit  $3,315.25
      SEP 21       SEP 22    AIR CANADA               $1,180.55        Purchases            19.99%
                             NEW BALANCE              $1,684.75`,
  },
  {
    name: 'dates once a day with the amount on the first line',
    text: `
      Your personal chequing account statement       From September 1, 2026 to September 30, 2026
      Date     Description                Withdrawals ($)   Deposits ($)   Balance ($)
               Opening Balance                                                1,000.00
      3 Sep    Interac purchase - 1361               4.20
               CORNER CAFE
               Payroll Deposit ACME                             2,500.00      3,495.80
      21 Sep   Cheque #40                        1,180.55
               Balance protection                   20.00                     2,295.25
               Closing Balance                                               $2,295.25`,
    expected: ['2026-09-03 -4.20', '2026-09-03 +2500.00', '2026-09-21 -1180.55', '2026-09-21 -20.00'],
  },
  {
    name: 'a description that is centred on its row',
    text: `
      Bank statement 2026-09-01 to 2026-09-30
      Date          Description              Amount      Balance

                    Card purchase at
      2026-09-03                              -4.20       995.80
                    Corner Cafe

      2026-09-15    Acme                   2,500.00     3,495.80

                    Standing order to
      2026-09-21    Oak Property          -1,180.55     2,315.25
                    Flat 2`,
  },
  {
    name: 'a type column',
    text: `
      Transaction History
      Date          Narration        Type        Amount
      03/09/2026    Corner Cafe      Debit         4.20
      15/09/2026    Acme             Credit    2,500.00
      21/09/2026    Oak Property     Debit     1,180.55`,
  },
  {
    name: 'a Dr/Cr column',
    text: `
      Statement of account
      Date          Particulars        Amount(INR)    Dr/Cr     Balance(INR)   Branch
      03-09-2026    Corner Cafe               4.20       DR           995.80      101
      15-09-2026    Acme                   2500.00       CR          3495.80      101
      21-09-2026    Oak Property           1180.55       DR          2315.25      101`,
  },
  {
    name: 'a Debit/Credit column before the amount',
    text: `
      Statement of account
      Date          Particulars      Debit/Credit        Amount
      03-09-2026    Corner Cafe      Debit                 4.20
      15-09-2026    Acme             Credit             2500.00
      21-09-2026    Oak Property     Debit              1180.55`,
  },
  {
    name: 'a bare table without a title',
    text: `
      Date          Description        Amount
      2026-09-03    Corner Cafe         -4.20
      2026-09-15    Acme              2500.00
      2026-09-21    Oak Property     -1180.55`,
  },
  {
    name: 'two accounts in one currency',
    text: `
      Combined statement September 2026
      Everyday account
      Date     Description          Money out     Money in      Balance
               Opening balance                                 1,000.00
      03 Sep   Corner Cafe               4.20                    995.80
      15 Sep   Acme                               2,500.00     3,495.80
               Closing balance                                 3,495.80

      Bills account
      Date     Description          Money out     Money in      Balance
               Opening balance                                 2,000.00
      21 Sep   Oak Property          1,180.55                    819.45
               Closing balance                                   819.45`,
  },
  {
    name: 'an overdrawn account without a header',
    text: `
      Statement 1 Sep 2026 to 30 Sep 2026
      01/09/2026    Balance brought forward                           2.00
      03/09/2026    Corner Cafe             4.20                      2.20 OD
      15/09/2026    Acme                             2,500.00     2,497.80
      21/09/2026    Oak Property        1,180.55                  1,317.25`,
  },
  {
    name: 'a Canadian card in French with day and month columns',
    text: `
      Relevé de compte      Date du relevé 27 09 2026       Paiement minimum 10,00 $
      Date de transaction    Date d'inscription    Description         Remise      Montant
      J    M                 J    M
      03   09                04   09               CAFE DU COIN        2,00 %         4,20
      15   09                15   09               PAIEMENT CAISSE              2 500,00CR
      21   09                22   09               AIR CANADA          1,00 %     1 180,55`,
  },
  {
    name: 'a Dutch statement with type codes',
    text: `
      Rekeningafschrift      01-09-2026 t/m 30-09-2026
      Vorig saldo        Nieuw saldo
      1.000,00 CR        2.315,25 CR

      Rente                                             Bedrag      Bedrag
      datum    Type   Tegenrekening   Naam/omschrijving   af (debet)  bij (credit)
      03-09    bc                     Hoekcafe                4,20
                                      Verwerkingsdatum: 03-09-2026
      15-09    cb     NL91 ABNA 0417  Acme                              2.500,00
      21-09    ei     NL20 INGB 0001  Eik Wonen           1.180,55`,
  },
  {
    name: 'cents without a leading zero',
    text: `
      Statement ending 09/30/2026
      Date         Description         Debits      Credits     Balance
      09/01/2026   Beginning Balance                            $10.00
      09/03/2026   Service charge         .20                    $9.80
      09/15/2026   Interest                            .05       $9.85`,
    expected: ['2026-09-03 -0.20', '2026-09-15 +0.05'],
  },
  {
    name: 'a payment app with times under the dates',
    text: `
      Transaction Statement     Sep 01, 2026 - Sep 30, 2026
      Date            Transaction Details          Type         Amount

      Sep 21, 2026    Paid to Oak Property         DEBIT     ₹1,180.55
      09:00 am        Transaction ID T2609210001

      Sep 15, 2026    Received from Acme           CREDIT       ₹2,500
      09:00 am        Transaction ID T2609150001

      Sep 03, 2026    Paid to Corner Cafe          DEBIT          ₹4.2
      08:10 am        Transaction ID T2609030001`,
  },
  {
    name: 'dates that OCR has joined to their neighbours',
    text: `
      Kontoauszug 2026
      03.09.04.09.Kartenzahlung Eckcafe          4,20 S
      15.09.15.09. Gutschrift Acme           2.500,00 H
      21.09.22.09.Dauerauftrag               1.180,55 S`,
  },
  {
    name: 'a footer and a payment slip under the table',
    text: `
      Credit card statement
      Date          Description             Amount
      03/09/2026    Corner Cafe               4.20
      15/09/2026    Payment              -2,500.00
      21/09/2026    Oak Furniture         1,180.55

      Please detach this slip and pay by
      22/10/2026                          1,684.75
      30/09/2026    Larkfield Bank     Page 1 of 1`,
  },
  {
    name: 'the year only in a balance row',
    text: `
      Relevé de compte
      Date     Opération                          Débit       Crédit
               Ancien solde au 28/12/2023                   1 000,00
      30/12    Café du Coin                        4,20
      15/01    Acme                                         2 500,00`,
    expected: ['2023-12-30 -4.20', '2024-01-15 +2500.00'],
  },
  {
    name: 'a header on the second page only',
    text: `
      Bank statement
      03/09/2026    Oak            -1.00
      04/09/2026    Elm            -2.00
      05/09/2026    Ash            -3.00
      15/09/2026    Fir             4.00
      ---
      Date          Details       Amount
      21/09/2026    Yew            -5.00`,
    expected: ['2026-09-03 -1.00', '2026-09-04 -2.00', '2026-09-05 -3.00', '2026-09-15 +4.00', '2026-09-21 -5.00'],
  },
];
