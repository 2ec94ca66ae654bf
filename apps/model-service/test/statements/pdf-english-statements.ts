/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const ENGLISH_STATEMENTS = [
  {
    name: 'sections of unsigned amounts, then daily balances',
    text: `
      Account statement            September 1, 2026 through September 30, 2026
      Beginning Balance               $1,000.00
      Deposits and Additions           2,500.00
      Withdrawals                     -1,184.75
      Ending Balance                  $2,315.25

      DEPOSITS AND ADDITIONS
      DATE    DESCRIPTION                          AMOUNT
      09/15   Acme Corp PPD ID: 1234567         $2,500.00
      Total Deposits and Additions              $2,500.00

      ATM & DEBIT CARD WITHDRAWALS
      DATE    DESCRIPTION                          AMOUNT
      09/03   Card Purchase 09/02 Corner Cafe       $4.20
      09/21   Oak Property                       1,180.55
      Total ATM & Debit Card Withdrawals        $1,184.75

      DAILY ENDING BALANCE
      DATE      AMOUNT      DATE      AMOUNT
      09/03    $995.80      09/21   2,315.25
      09/15   3,495.80`,
  },
  {
    name: 'cheques side by side',
    text: `
      Statement period 09/01/26 to 09/30/26
      Beginning balance on 9/1      $1,000.00
      Ending balance on 9/30        $2,315.25

      Deposits & Other Credits
      Description                    Date Credited       Amount
      Deposit  Ref Nbr: 130012345    09-15            $2,500.00

      Checks Paid
      Date    Check No.     Amount      Date    Check No.     Amount
      09-03   1001            4.20      09-21   1002        1,180.55`,
  },
  {
    name: 'a stacked header and a balance once a day',
    text: `
      Statement period September 1, 2026 - September 30, 2026

             Check                              Deposits/   Withdrawals/   Ending daily
      Date   Number   Description               Additions   Subtractions        balance
      9/3             Purchase authorized on                        4.20
                      09/02 Corner Cafe
      9/3             Acme                       2,500.00                      3,495.80
      9/21     1042   Check                                     1,180.55       2,315.25
      Ending balance on 9/30                                                   2,315.25
      Totals                                    $2,500.00      $1,184.75`,
    expected: ['2026-09-03 -4.20', '2026-09-03 +2500.00', '2026-09-21 -1180.55'],
  },
  {
    name: 'dates once a day and amounts on the last line',
    text: `
      Your Statement                 1 September to 30 September 2026
      Date        Payment type and details      Paid out     Paid in     Balance
      31 Aug 26         BALANCE BROUGHT FORWARD                         1,000.00
      03 Sep 26   VIS   CORNER CAFE
                        LONDON                      4.20
                  CR    ACME LTD
                        SEPTEMBER                           2,500.00
                        BALANCE CARRIED FORWARD                         3,495.80
      ---
      Date        Payment type and details      Paid out     Paid in     Balance
                        BALANCE BROUGHT FORWARD                         3,495.80
                  DD    TOTAL GYM                  10.00                3,485.80
      21 Sep 26   SO    OAK PROPERTY
                        FLAT 2                  1,180.55                2,305.25
      30 Sep 26         BALANCE CARRIED FORWARD                         2,305.25`,
    expected: ['2026-09-03 -4.20', '2026-09-03 +2500.00', '2026-09-03 -10.00', '2026-09-21 -1180.55'],
  },
  {
    name: 'a card with two dates and a foreign amount',
    text: `
      Credit card statement      Aug 28, 2026 - Sep 27, 2026
      Payment Due Date     New Balance     Minimum Payment
      Oct 22, 2026           $1,684.75              $35.00
      Previous Balance       $3,000.00

      Trans Date   Post Date   Description                       Amount
      Sep 15       Sep 16      MOBILE PYMT                  - $2,500.00
      Sep 3        Sep 4       CORNER CAFE PARIS                  $4.20
                               3.60 EUR
                               1.166667 Exchange Rate
      Sep 21       Sep 22      DELTA AIR                      $1,180.55

      Interest Charge Calculation
      Type of Balance     Annual Percentage Rate     Balance     Interest
      Purchases                           24.99%       $0.00        $0.00`,
  },
  {
    name: 'a card without a header',
    text: `
      Closing Date 09/27/26
      Minimum Payment Due        $35.00
      Payment Due Date     10/22/26      $1,684.75

      Payments                                          Amount
      09/15/26*   ONLINE PAYMENT - THANK YOU        -$2,500.00

      New Charges
      09/03/26    CORNER CAFE      OAKLAND     CA        $4.20
                  510-555-0100
      09/21/26    DELTA AIR        ATLANTA     GA    $1,180.55 ⧫`,
  },
  {
    name: 'a card that marks credits with CR',
    text: `
      Statement date 27 September 2026        Credit limit £5,000
      Date      Description                    Amount £
                Previous balance               3,000.00
      03 SEP    CORNER CAFE                        4.20
      15 SEP    DIRECT DEBIT                   2,500.00  CR
      21 SEP    NEW BALANCE                    1,180.55
                New balance                    1,684.75`,
  },
  {
    name: 'a card with foreign and billed amount columns',
    text: `
      Card statement 27/09/2026
      Date         Description         Foreign amount      Amount (AUD)
      03/09/2026   CORNER CAFE               2.60 EUR              4.20
      15/09/2026   BPAY PAYMENT                               2,500.00-
      21/09/2026   HOTEL ROMA              730.00 EUR          1,180.55`,
  },
  {
    name: 'balances with a CR suffix and the year in the first row',
    text: `
      Statement 12
      Date     Transaction                     Debit       Credit         Balance
      01 Sep   2026 OPENING BALANCE                                  $1,000.00 CR
      03 Sep   CORNER CAFE SYDNEY
               Card xx1234
               Value Date: 01/09/2026           4.20                   $995.80 CR
      15 Sep   Direct Credit Acme                       $2,500.00    $3,495.80 CR
      21 Sep   Oak Property                 1,180.55                 $2,315.25 CR
      30 Sep   2026 CLOSING BALANCE                                  $2,315.25 CR`,
  },
  {
    name: 'serial numbers, wrapped dates and zero fillers',
    text: `
      Account Statement from 1 Sep 2026 to 30 Sep 2026
      S No.  Txn Date   Value Date   Description         Cheque No.      Debit      Credit     Balance
      1      3 Sep      3 Sep        UPI/DR/4123/CAFE    000123           4.20        0.00      995.80
             2026       2026         /okbank
      2      15 Sep     15 Sep       NEFT ACME           000124           0.00    2,500.00    3,495.80
             2026       2026
      3      21 Sep     22 Sep       OAK PROPERTY        000125       1,180.55        0.00    2,315.25
             2026       2026`,
  },
  {
    name: 'the date after the amounts',
    text: `
      Bank statement / Tax invoice          Statement from 01 September 2026 to 30 September 2026
      Details                     Service Fee       Debits     Credits    Date       Balance
      BALANCE BROUGHT FORWARD                                             09 01     1,000.00
      CHEQUE CARD PURCHASE                           4.20-                09 03       995.80
      CORNER CAFE
      CREDIT TRANSFER                                         2,500.00    09 15     3,495.80
      ACME
      DEBIT ORDER                                1,180.55-                09 21     2,315.25`,
  },
  {
    name: 'foreign amounts under the amounts',
    text: `
      EUR Statement          Generated on Oct 1, 2026
      Product      Opening balance     Money out      Money in     Closing balance
      Account      €1,000.00           €1,184.75      €2,500.00          €2,315.25

      Date            Description              Money out      Money in       Balance
      Sep 3, 2026     Corner Cafe              €4.20                         €995.80
                      Rate €1.00 = $1.17       $4.90

      Sep 15, 2026    Payment from Acme                       €2,500.00    €3,495.80

      Sep 21, 2026    To Oak Property          €1,180.55                   €2,315.25
                      Fee: €0.55               €1,180.00`,
  },
  {
    name: 'the date under the description',
    text: `
      EUR statement      1 September 2026 - 30 September 2026
      Description                                   Incoming      Outgoing       Amount

      Sent money to Oak Property                                 -1,180.55     2,315.25
      21 September 2026  Transaction: TRANSFER-3

      Received money from Acme                      2,500.00                   3,495.80
      15 September 2026  Transaction: TRANSFER-2

      Card transaction issued by Corner Cafe                         -4.20       995.80
      3 September 2026  Transaction: CARD-1`,
  },
  {
    name: 'dates as headings',
    text: `
      Transaction history

      Thursday, 3 September 2026
      Corner Cafe                    -4.20

      Tuesday, 15 September 2026
      Acme                       +2,500.00

      Monday, 21 September 2026
      Oak Property               -1,180.55`,
  },
  {
    name: 'lines with single spaces',
    text: `
      Bank statement September 2026
      Date Description Debit Credit Balance
      Opening balance 1,000.00
      03/09/2026 Corner Cafe 4.20 995.80
      15/09/2026 Acme Corporation of Springfield 2,500.00 3,495.80
      21/09/2026 Oak Property 12 1,180.55 2,315.25
      Closing balance 2,315.25`,
  },
  {
    name: 'vertical bars between the cells',
    text: `
      Account statement
      | Date       | Description    |    Amount |  Balance |
      | 2026-09-03 | Corner Cafe    |     -4.20 |   995.80 |
      | 2026-09-15 | Acme           |  2,500.00 | 3,495.80 |
      | 2026-09-21 | Oak Property   | -1,180.55 | 2,315.25 |`,
  },
  {
    name: 'a second page without a header',
    text: `
      Statement of account
      Date         Particulars        Withdrawals     Deposits      Balance
      03-Sep-26    Corner Cafe               4.20            -       995.80
      Page 1 of 2
      ---
      15-Sep-26    Acme                         -     2,500.00     3,495.80
      21-Sep-26    Oak Property          1,180.55            -     2,315.25`,
  },
];
