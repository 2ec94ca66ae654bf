/** Generated layouts. Each shows STANDARD_CASH_FLOWS unless it has its own `expected`. */
export const WORLD_BANK_FILES = [
  {
    name: 'German with two-digit years',
    text: `
      "Auftragskonto";"Buchungstag";"Valutadatum";"Buchungstext";"Verwendungszweck";"Lastschrift Ursprungsbetrag";"Beguenstigter/Zahlungspflichtiger";"Betrag";"Waehrung";"Info"
      "DE02120300000000202051";"21.09.26";"21.09.26";"DAUERAUFTRAG";"Miete";"";"Eiche Wohnbau";"-1180,55";"EUR";"Umsatz gebucht"
      "DE02120300000000202051";"15.09.26";"15.09.26";"GUTSCHRIFT";"Lohn";"";"Acme";"2500,00";"EUR";"Umsatz gebucht"
      "DE02120300000000202051";"03.09.26";"03.09.26";"KARTENZAHLUNG";"Danke";"";"Eckcafe";"-4,20";"EUR";"Umsatz gebucht"`,
  },
  {
    name: 'German with S and H in an untitled column',
    text: `
      Buchungstag;Valuta;Empfänger/Zahlungspflichtiger;Vorgang/Verwendungszweck;Kundenreferenz;Währung;Umsatz;
      21.09.2026;21.09.2026;Eiche Wohnbau;Miete;;EUR;1.180,55;S
      15.09.2026;15.09.2026;Acme;September;;EUR;2.500,00;H
      03.09.2026;03.09.2026;Eckcafe;Danke;;EUR;4,20;S
      01.09.2026;;;;Anfangssaldo;EUR;1.000,00;H
      30.09.2026;;;;Endsaldo;EUR;2.315,25;H`,
  },
  {
    name: 'Austrian without a header',
    text: `
      AT611904300234573201;Bezahlung Karte ECKCAFE;03.09.2026;03.09.2026;-4,20;EUR
      AT611904300234573201;Acme;15.09.2026;15.09.2026;+2.500,00;EUR
      AT611904300234573201;Eiche Wohnbau;21.09.2026;21.09.2026;-1.180,55;EUR`,
  },
  {
    name: 'Swiss with apostrophes',
    text: `
      Datum;Avisierungstext;Gutschrift in CHF;Lastschrift in CHF;Valuta;Saldo in CHF
      03.09.2026;Eckcafe;;-4.20;03.09.2026;995.80
      15.09.2026;Acme;2'500.00;;15.09.2026;3'495.80
      21.09.2026;Eiche Wohnbau;;-1'180.55;21.09.2026;2'315.25`,
  },
  {
    name: 'Dutch with compact dates',
    text: `
      "Datum","Naam / Omschrijving","Rekening","Tegenrekening","Code","Af Bij","Bedrag (EUR)","Mutatiesoort","Mededelingen"
      "20260903","Hoekcafe","NL91ABNA0417164300","","BA","Af","4,20","Betaalautomaat","Pasvolgnr: 001"
      "20260915","Acme","NL91ABNA0417164300","","OV","Bij","2500,00","Overschrijving",""
      "20260921","Eik Wonen","NL91ABNA0417164300","","IC","Af","1180,55","Incasso",""`,
  },
  {
    name: 'Dutch with tabs, two balances and no header',
    text: `
      417164300\tEUR\t20260903\t1000,00\t995,80\t20260903\t-4,20\tBEA Hoekcafe
      417164300\tEUR\t20260915\t995,80\t3495,80\t20260915\t2500,00\tSEPA Acme
      417164300\tEUR\t20260921\t3495,80\t2315,25\t20260921\t-1180,55\tSEPA Eik Wonen`,
  },
  {
    name: 'French with a balance in the preamble',
    text: `
      Compte courant n° 12345678901;
      Solde au 30/09/2026 2 315,25 €

      Date;Libellé;Débit euros;Crédit euros;
      21/09/2026;"PRLV SEPA CHENE HABITAT";1 180,55;;
      15/09/2026;"VIR ACME";;2 500,00;
      03/09/2026;"CARTE X1234 CAFE DU COIN 02/09";4,20;;`,
  },
  {
    name: 'French with camel-case titles',
    text: `
      dateOp;dateVal;label;category;categoryParent;amount;comment;accountNum;accountLabel;accountbalance
      2026-09-03;2026-09-03;"CARTE CAFE DU COIN";Restaurants;Loisirs;-4,20;;00040123456;Compte;2315.25
      2026-09-15;2026-09-15;"VIR ACME";Salaires;Revenus;"2 500,00";;00040123456;Compte;2315.25
      2026-09-21;2026-09-21;"PRLV CHENE";Loyers;Logement;"-1 180,55";;00040123456;Compte;2315.25`,
  },
  {
    name: 'Spanish',
    text: `
      F.Valor;Fecha;Concepto;Movimiento;Importe;Divisa;Disponible;Divisa
      04/09/2026;03/09/2026;Café Esquina;Pago con tarjeta;-4,20;EUR;995,80;EUR
      16/09/2026;15/09/2026;Acme;Nómina;2.500,00;EUR;3.495,80;EUR
      22/09/2026;21/09/2026;Roble;Recibo;-1.180,55;EUR;2.315,25;EUR`,
  },
  {
    name: 'Brazilian with daily balances',
    text: `
      "Data","Lançamento","Detalhes","N° documento","Valor","Tipo Lançamento"
      "31/08/2026","Saldo Anterior","","","1.000,00",""
      "03/09/2026","Compra com Cartão","03/09 08:10 PADARIA","123456","-4,20","Saída"
      "00/00/0000","Saldo do dia","","","995,80",""
      "15/09/2026","Pix - Recebido","ACME","123457","2.500,00","Entrada"
      "21/09/2026","Pagamento de Boleto","CARVALHO","123458","-1.180,55","Saída"
      "30/09/2026","S A L D O","","","2.315,25",""`,
  },
  {
    name: 'a Brazilian card',
    text: `
      date,title,amount
      2026-09-03,Padaria Esquina,4.20
      2026-09-15,Pagamento recebido,-2500.00
      2026-09-21,Loja Carvalho,1180.55`,
  },
  {
    name: 'Italian',
    text: `
      Data;Valuta;Entrate;Uscite;Descrizione
      03/09/2026;02/09/2026;;-4,20;Pagamento POS Bar Angolo
      15/09/2026;15/09/2026;2.500,00;;Bonifico da Acme
      21/09/2026;21/09/2026;;-1.180,55;Addebito SDD Quercia`,
  },
  {
    name: 'Polish with marked titles',
    text: `
      #Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;
      2026-09-03;"Kawiarnia";"eKonto 1111";"Jedzenie";-4,20 PLN;
      2026-09-15;"Acme";"eKonto 1111";"Wpływy";2 500,00 PLN;
      2026-09-21;"Czynsz";"eKonto 1111";"Dom";-1 180,55 PLN;`,
  },
  {
    name: 'Norwegian',
    text: `
      "Dato";"Forklaring";"Rentedato";"Ut fra konto";"Inn på konto"
      "03.09.2026";"Varekjøp Kafe";"04.09.2026";4.2;""
      "15.09.2026";"Lønn Acme";"15.09.2026";"";2500
      "21.09.2026";"Husleie";"21.09.2026";1180.55;""`,
  },
  {
    name: 'Finnish',
    text: `
      Kirjauspäivä;Arvopäivä;Määrä EUROA;Laji;Selitys;Saaja/Maksaja;Viite
      3.9.2026;3.9.2026;-4,20;162;KORTTIOSTO;Kahvila;123
      15.9.2026;15.9.2026;+2500,00;710;PALKKA;Acme;
      21.9.2026;21.9.2026;-1180,55;106;TILISIIRTO;Tammi;456`,
  },
  {
    name: 'Estonian with turnover rows',
    text: `
      "Kliendi konto";"Reatüüp";"Kuupäev";"Saaja/Maksja";"Selgitus";"Summa";"Valuuta";"Deebet/Kreedit"
      "EE382200221020145685";"10";"01.09.2026";"";"Algsaldo";"1000,00";"EUR";"K"
      "EE382200221020145685";"20";"03.09.2026";"Kohvik";"Kaardimakse";"4,20";"EUR";"D"
      "EE382200221020145685";"20";"15.09.2026";"Acme";"Palk";"2500,00";"EUR";"K"
      "EE382200221020145685";"20";"21.09.2026";"Tamm";"Üür";"1180,55";"EUR";"D"
      "EE382200221020145685";"82";"30.09.2026";"";"Käive";"1184,75";"EUR";"D"
      "EE382200221020145685";"86";"30.09.2026";"";"Lõppsaldo";"2315,25";"EUR";"K"`,
  },
  {
    name: 'Russian with a failed payment',
    text: `
      "Дата операции";"Дата платежа";"Номер карты";"Статус";"Сумма операции";"Валюта операции";"Сумма платежа";"Валюта платежа";"MCC";"Описание"
      "03.09.2026 08:10:00";"04.09.2026";"*1234";"OK";"-0,05";"USD";"-4,20";"RUB";"5814";"Кафе"
      "05.09.2026 08:10:00";"";"*1234";"FAILED";"-9,00";"RUB";"-9,00";"RUB";"5814";"Кафе"
      "15.09.2026 09:00:00";"15.09.2026";"";"OK";"2500,00";"RUB";"2500,00";"RUB";"";"Зарплата"
      "21.09.2026 09:00:00";"21.09.2026";"*1234";"OK";"-1180,55";"RUB";"-1180,55";"RUB";"5411";"Магазин"`,
  },
  {
    name: 'Turkish',
    text: `
      Tarih;Açıklama;Etiket;Tutar;Bakiye;Dekont No
      03/09/2026;KÖŞE KAFE;Yeme;-4,20 TL;995,80 TL;2026-09-03-08.10.00
      15/09/2026;ACME;Maaş;2.500,00 TL;3.495,80 TL;2026-09-15-08.10.00
      21/09/2026;KİRA;Ev;-1.180,55 TL;2.315,25 TL;2026-09-21-08.10.00`,
  },
  {
    name: 'Arabic with Arabic-Indic digits',
    text: `
      التاريخ,البيان,مدين,دائن
      ٠٣/٠٩/٢٠٢٦,مقهى,٤٫٢٠,
      ١٥/٠٩/٢٠٢٦,راتب,,٢٥٠٠٫٠٠
      ٢١/٠٩/٢٠٢٦,إيجار,١١٨٠٫٥٥,`,
  },
  {
    name: 'a Chinese payment app',
    text: `
      微信支付账单明细,,,,,,
      收入：1笔 2500.00元,,,,,,
      交易时间,交易类型,交易对方,商品,收/支,金额(元),当前状态
      2026-09-03 08:10:00,商户消费,街角咖啡,咖啡,支出,¥4.20,支付成功
      2026-09-15 09:00:00,转账,张三,/,收入,¥2500.00,已存入零钱
      2026-09-21 09:00:00,转账,李四,/,支出,¥1180.55,对方已收钱`,
  },
  {
    name: 'Japanese',
    text: `
      日付,摘要,摘要内容,支払い金額,預かり金額,差引残高
      2026/9/3,デビット,カフェ,420,,"99,580"
      2026/9/15,給料,アクメ,,"250,000","349,580"`,
    expected: ['2026-09-03 -420.00', '2026-09-15 +250000.00'],
  },
  {
    name: 'Korean',
    text: `
      거래일시,적요,내용,출금액(원),입금액(원),잔액(원)
      2026.09.03 08:10:00,체크카드,카페,"4,200",0,"995,800"
      2026.09.15 09:00:00,급여,에크미,0,"2,500,000","3,495,800"`,
    expected: ['2026-09-03 -4200', '2026-09-15 +2500000'],
  },
  {
    name: 'Indonesian without years',
    text: `
      Periode : 01/09/2026 - 30/09/2026
      Tanggal,Keterangan,Cabang,Jumlah,,Saldo
      '03/09,KARTU DEBIT KOPI,'0000,4.20,DB,995.80
      '15/09,TRSF ACME,'0000,2500.00,CR,3495.80
      '21/09,TRSF SEWA,'0000,1180.55,DB,2315.25
      Saldo Awal,=,1000.00`,
  },
  {
    name: 'a language without a lexicon',
    text: `
      Dagsetning;Skýring;Upphæð;Staða
      03.09.2026;Kaffihús;-4,20;995,80
      15.09.2026;Laun;2.500,00;3.495,80
      21.09.2026;Leiga;-1.180,55;2.315,25`,
  },
];
