/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const WORLD_STATEMENTS = [
  {
    name: 'German with the value date under the booking date',
    text: `
      Kontoauszug September 2026
      Alter Saldo     1.000,00 Euro
      Neuer Saldo     2.315,25 Euro

      Buchung      Buchung / Verwendungszweck       Betrag (EUR)
      Valuta
      03.09.2026   Lastschrift Eckcafe                     -4,20
      04.09.2026   Danke
      15.09.2026   Gehalt/Rente Acme                    2.500,00
      15.09.2026   September
      21.09.2026   Dauerauftrag Eiche Wohnbau          -1.180,55
      22.09.2026`,
  },
  {
    name: 'German with S and H',
    text: `
      Kontoauszug Nr. 9/2026
      Bu-Tag  Wert    Vorgang
                      alter Kontostand vom 31.08.2026                 1.000,00 H
      03.09. 03.09. Kartenzahlung girocard                4,20 S
                      Eckcafe EUR 4,20
      15.09. 15.09. Gutschrift                                        2.500,00 H
                      Acme
      21.09. 21.09. Dauerauftrag                      1.180,55 S
                      neuer Kontostand vom 30.09.2026                 2.315,25 H`,
  },
  {
    name: 'German with the description first',
    text: `
      Kontoauszug    01.09.2026 bis 30.09.2026
      Beschreibung                     Verbuchungsdatum          Betrag

      Eckcafe                                03.09.2026          -4,20€
      Wertstellung 02.09.2026

      Acme                                   15.09.2026      +2.500,00€
      Gutschriften
      Wertstellung 15.09.2026

      Eiche Wohnbau                          21.09.2026      -1.180,55€
      Belastungen`,
  },
  {
    name: 'French with days that resemble amounts',
    text: `
      RELEVE DE COMPTE du 01.09.2026 au 30.09.2026
      DATE    LIBELLE                     VALEUR         DEBIT       CREDIT
      01.09   ANCIEN SOLDE                                         1 000,00
      03.09   CB CAFE DU COIN 02/09/26    03.09.26        4,20
      15.09   VIR SEPA ACME               15.09.26                 2 500,00
      21.09   PRLV SEPA CHENE             21.09.26    1 180,55
              TOTAUX                                  1 184,75     3 500,00
      30.09   SOLDE EN EUROS                                       2 315,25`,
  },
  {
    name: 'Mexican with grouped titles',
    text: `
      Estado de Cuenta      Periodo DEL 01/09/2026 AL 30/09/2026

          FECHA                                                               SALDO
      OPER     LIQ      DESCRIPCIÓN          CARGOS      ABONOS     OPERACIÓN   LIQUIDACIÓN
      03/SEP   04/SEP   CAFE ESQUINA           4.20
      15/SEP   15/SEP   SPEI RECIBIDO ACME             2,500.00      3,495.80      3,495.80
      21/SEP   21/SEP   RENTA ROBLE        1,180.55                  2,315.25      2,315.25`,
  },
  {
    name: "Brazilian with totals above each day's rows",
    text: `
      Extrato       01 DE SETEMBRO DE 2026 a 30 DE SETEMBRO DE 2026
      Saldo inicial                                  1.000,00
      Saldo final do período                         2.315,25

      Movimentações
      03 SET 2026    Total de saídas                   - 4,20
                     Compra no débito  Padaria           4,20
                     Saldo do dia                      995,80
      15 SET 2026    Total de entradas             + 2.500,00
                     Pix  Acme                       2.500,00
      21 SET 2026    Total de saídas               - 1.180,55
                     Pix  Carvalho                   1.180,55`,
  },
  {
    name: 'Italian with the description last',
    text: `
      ESTRATTO CONTO al 30/09/2026
      Data       Valuta        Uscite      Entrate    Descrizione
      31.08.26                            1.000,00    SALDO INIZIALE
      03.09.26   02.09.26        4,20                 PAGAMENTO POS
                                                      BAR ANGOLO
      15.09.26   15.09.26                 2.500,00    BONIFICO DA ACME
      21.09.26   21.09.26    1.180,55                 ADDEBITO SDD QUERCIA
      30.09.26                            2.315,25    SALDO FINALE`,
  },
  {
    name: 'Russian with a plus for money in',
    text: `
      Выписка за период 01.09.2026 - 30.09.2026
      Дата операции       Описание            Сумма       Остаток
      03.09.2026  08:10   Кафе                 4,20        995,80
      15.09.2026  09:00   Перевод         +2 500,00      3 495,80
      21.09.2026  09:00   Магазин          1 180,55      2 315,25`,
  },
  {
    name: 'Japanese',
    text: `
      入出金明細    2026年9月1日 - 2026年9月30日
      日付       摘要          お引出し(円)      お預入れ(円)        残高(円)
                 繰越                                         100,000
      09/03      カフェ             420                        99,580
      09/05      給与                        250,000          349,580`,
    expected: ['2026-09-03 -420', '2026-09-05 +250000'],
  },
  {
    name: 'Thai with Buddhist years and one amount column',
    text: `
      รายการเดินบัญชี    01/09/2569 - 30/09/2569
      วันที่       รายการ        ถอนเงิน / ฝากเงิน (บาท)      ยอดคงเหลือ
      01/09/69   ยอดยกมา                                    1,000.00
      03/09/69   ชำระเงิน              4.20                   995.80
      15/09/69   รับโอน                        2,500.00     3,495.80
      21/09/69   โอนเงิน           1,180.55                 2,315.25`,
  },
  {
    name: 'Arabic from right to left',
    text: `
                                                    كشف حساب
        الرصيد        دائن        مدين       البيان       التاريخ
        995.80                    4.20         مقهى    03/09/2026
      3,495.80    2,500.00                     راتب    15/09/2026
      2,315.25                1,180.55        إيجار    21/09/2026`,
  },
  {
    name: 'a language without a lexicon',
    text: `
      Reikningsyfirlit
      Dagsetning    Skýring          Úttekt     Innborgun        Staða
      03.09.2026    Kaffihús           4,20                     995,80
      15.09.2026    Laun                         2.500,00     3.495,80
      21.09.2026    Leiga          1.180,55                   2.315,25`,
  },
];
