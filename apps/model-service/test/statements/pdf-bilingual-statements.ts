/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const BILINGUAL_STATEMENTS = [
  {
    name: 'Dutch and English with a counterparty column',
    text: `
      Rekeningafschrift / Account statement        Periode: 01.09.2026 - 30.09.2026
      Datum      Valutadatum    Omschrijving        Tegenpartij             Af          Bij        Saldo
      Date       Value date     Description         Counterparty         Debit       Credit      Balance
      3 sep      4 sep          Betaalautomaat      Hoekcafe            € 4,20                  € 995,80
                                PAS 123 08:10       NL91ABNA0417164300
      15 sep     15 sep         Overboeking         Acme                          € 2.500,00  € 3.495,80
      21 sep     21 sep         Incasso             Eik Wonen       € 1.180,55                € 2.315,25`,
  },
  {
    name: 'Canadian French with short years',
    text: `
      Relevé de compte         Du 1er septembre 2026 au 30 septembre 2026
      Date          Détails                  Retraits ($)     Dépôts ($)      Solde ($)
      01 sept. 26   Solde d'ouverture                                        1 000,00 $
      03 sept. 26   Achat Interac                  4,20 $                      995,80 $
      15 sept. 26   Dépôt direct                              2 500,00 $     3 495,80 $
      21 sept. 26   Paiement de facture        1 180,55 $                    2 315,25 $`,
  },
  {
    name: 'Malay, Chinese and English in three lines',
    text: `
      PENYATA AKAUN / STATEMENT OF ACCOUNT        TARIKH PENYATA  30/09/26
      TARIKH MASUK    BUTIR URUSNIAGA            JUMLAH URUSNIAGA        BAKI PENYATA
      進支日期            進支項說明                      银碼                      結單存餘
      ENTRY DATE      TRANSACTION DESCRIPTION    TRANSACTION AMOUNT      STATEMENT BALANCE
                      BEGINNING BALANCE                                          1,000.00
      03/09           SALE DEBIT                            4.20-                  995.80
      15/09           IBG CREDIT                        2,500.00+                3,495.80
      21/09           TRANSFER FR A/C                   1,180.55-                2,315.25
                      ENDING BALANCE :                   2,315.25
                      TOTAL CREDIT :                     2,500.00`,
  },
  {
    name: 'a Hong Kong card with compact dates',
    text: `
      Statement date 結單日  27 SEP 2026          Credit limit 信用額度  HKD50,000.00
      Post date    Trans date    Description of transaction                 Amount (HKD)
                                 PREVIOUS BALANCE                               3,000.00
      04SEP        03SEP         CORNER CAFE       TOKYO    JP   JPY    80          4.20
                                 *EXCHANGE RATE: 0.05250
      15SEP        15SEP         IFS PAYMENT - THANK YOU                        2,500.00CR
      22SEP        21SEP         OAK FURNITURE     KOWLOON  HK                  1,180.55
                                 STATEMENT BALANCE                              1,684.75`,
  },
  {
    name: 'Swiss with the value date between the amounts',
    text: `
      Kontoauszug 01.09.2026 - 30.09.2026
      Datum      Informationen        Belastungen    Gutschriften    Valuta      Kontostand
      01.09.26   Anfangssaldo                                                      1 000.00
      03.09.26   Eckcafe                     4.20                    02.09.26        995.80
      15.09.26   Acme                                    2 500.00 15.09.26         3 495.80
      21.09.26   Eiche                   1 180.55                    21.09.26      2 315.25
                 Umsatztotal             1 184.75        2 500.00`,
  },
  {
    name: 'an Argentine card with a column for each currency',
    text: `
      Resumen de cuenta      Cierre 27/09/2026      Pago mínimo $ 100,00
      Fecha       Detalle               Pesos       USD
      03.09.26    Netflix                          4,20
      15.09.26    Su pago           2.500,00-
      21.09.26    Muebles Roble      1.180,55`,
  },
];
