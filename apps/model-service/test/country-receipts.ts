/** Invented receipts in each country's layout. `expected` is merchant, amount, currency, tax, date and category. */
export const COUNTRY_RECEIPTS = [
  {
    country: 'Japan',
    text: `# さくら食堂
      東京都港区1丁目2-3
      領収書
      令和8年10月2日 12:41
      定食  ¥1,100
      コーヒー  ¥440
      小計  ¥1,540
      (10%対象  ¥1,540)
      (内消費税等  ¥140)
      合 計  ¥1,540
      お預り  ¥2,000
      お釣り  ¥460`,
    expected: ['さくら食堂', '1540', 'JPY', '140', '2026-10-02', 'dining'],
  },
  {
    country: 'South Korea',
    text: `[영수증]
      상호: 한빛약국
      사업자번호: 123-45-67890
      2026-10-02 12:41
      비타민  1  11,000
      과세물품가액  10,000
      부 가 세  1,000
      합 계  11,000
      신용카드  11,000`,
    expected: ['한빛약국', '11000', 'KRW', '1000', '2026-10-02', 'health'],
  },
  {
    country: 'China',
    text: `欢迎光临
      金禾超市
      单号:20261002001
      2026-10-02 12:41
      牛奶  2  25.00
      鸡蛋  1  13.80
      合计:  38.80
      优惠:  3.80
      应付:  35.00
      实收:  50.00  找零:  15.00`,
    expected: ['金禾超市', '35.00', 'CNY', null, '2026-10-02', 'groceries'],
  },
  {
    country: 'Taiwan',
    text: `青山書店
      電子發票證明聯
      115年09-10月
      115/10/02 12:41:05
      隨機碼 4821  總計 420
      賣方 12345678`,
    expected: ['青山書店', '420.00', 'TWD', null, '2026-10-02', 'shopping'],
  },
  {
    country: 'Thailand',
    text: `ร้านอาหารริมน้ำ
      ใบเสร็จรับเงิน
      วันที่ 02/10/69 12:41
      ข้าวผัด  120.00
      ต้มยำ  180.00
      รวม  300.00
      ภาษี 7%  21.00
      ยอดสุทธิ  321.00
      เงินสด/เงินทอน  500.00  179.00`,
    expected: ['ร้านอาหารริมน้ำ', '321.00', 'THB', '21.00', '2026-10-02', 'dining'],
  },
  {
    country: 'Vietnam',
    text: `NHA HANG SEN VANG
      12 Le Loi, Da Nang
      Ngay 02 thang 10 nam 2026
      Pho bo  2  120.000
      Tra da  2  10.000
      Tong cong  130.000
      Tien mat  200.000
      Tien thua  70.000`,
    expected: ['Nha Hang Sen Vang', '130000', 'VND', null, '2026-10-02', 'dining'],
  },
  {
    country: 'India',
    text: `HOTEL ANNAPURNA
      MG Road, Pune 411001
      Date: 02/10/26  Table: 4
      Masala Dosa  2  180.00
      Veg Thali  1  215.00
      Lassi  1  60.00
      Sub Total  455.00
      CGST 2.5%  11.38
      SGST 2.5%  11.38
      Food Total  477.76
      Total  478`,
    expected: ['Hotel Annapurna', '478.00', 'INR', '22.76', '2026-10-02', 'dining'],
  },
  {
    country: 'Saudi Arabia',
    text: `صيدلية النور
      الرياض
      الرقم الضريبي 300000000000003
      ٢٠٢٦/١٠/٠٢
      ٤٠٫٠٠  الإجمالي قبل الضريبة
      ٦٫٠٠  ضريبة القيمة المضافة
      ٤٦٫٠٠  الإجمالي شامل الضريبة`,
    expected: ['صيدلية النور', '46.00', 'SAR', '6.00', '2026-10-02', 'health'],
  },
  {
    country: 'Kuwait',
    text: `Pearl Cafe
      Salmiya, Kuwait
      02/10/2026
      Latte  1.750
      Cake  2.250
      Total KD  4.000`,
    expected: ['Pearl Cafe', '4.000', 'KWD', null, '2026-10-02', 'dining'],
  },
  {
    country: 'Israel',
    text: `מסעדת הגפן
      תל אביב
      02/10/2026 12:41
      100.00  סה"כ לפני מע"מ
      18.00  מע"מ 18%
      118.00  סה"כ לתשלום
      118.00  אשראי`,
    expected: ['מסעדת הגפן', '118.00', 'ILS', '18.00', '2026-10-02', 'dining'],
  },
  {
    country: 'Russia',
    text: `Кассовый чек
      Аптека Ромашка
      Москва, ул. Мира 5
      02.10.26 12:41
      Витамины  1 200.00
      ИТОГ  =1 200.00
      СУММА НДС 20%  =200.00
      БЕЗНАЛИЧНЫМИ  =1 200.00`,
    expected: ['Аптека Ромашка', '1200.00', 'RUB', '200.00', '2026-10-02', 'health'],
  },
  {
    country: 'Ukraine',
    text: `Продукти Калина
      Київ, вул. Садова 3
      Хліб  30,00 А
      Сир  90,00 А
      СУМА  120,00 ГРН
      ПДВ А 20,00%  20,00
      ГОТІВКА  200,00
      РЕШТА  80,00
      02-10-2026 12:41`,
    expected: ['Продукти Калина', '120.00', 'UAH', '20.00', '2026-10-02', 'groceries'],
  },
  {
    country: 'Greece',
    text: `Ταβέρνα Ελιά
      ΑΦΜ 123456789
      02/10/2026 12:41
      ΣΑΛΑΤΑ  8,00 13%
      ΓΥΡΟΣ  14,60 13%
      ΣΥΝΟΛΟ  22,60
      ΦΠΑ  2,60
      ΜΕΤΡΗΤΑ  22,60`,
    expected: ['Ταβέρνα Ελιά', '22.60', 'EUR', '2.60', '2026-10-02', 'dining'],
  },
  {
    country: 'Hungary',
    text: `Napfény Pékség
      1052 Budapest, Fő utca 2.
      ADÓSZÁM: 12345678-2-41
      NYUGTA
      KENYÉR  890 C00
      SAJT  1 450 B00
      ÖSSZESEN:  2 340 Ft
      KÉSZPÉNZ  5 000 Ft
      VISSZAJÁRÓ  2 660 Ft
      2026.10.02. 12:41`,
    expected: ['Napfény Pékség', '2340.00', 'HUF', null, '2026-10-02', 'groceries'],
  },
  {
    country: 'Finland',
    text: `Kahvila Aalto
      Y-tunnus 1234567-8
      2.10.2026 12:41
      Kahvi  3,40
      Lounas  8,00
      YHTEENSÄ  11,40
      ALV  VEROTON  VERO  VEROLLINEN
      14%  10,00  1,40  11,40`,
    expected: ['Kahvila Aalto', '11.40', 'EUR', '1.40', '2026-10-02', 'dining'],
  },
  {
    country: 'Denmark',
    text: `Havnens Boghandel
      CVR 12345678
      Bog  200,00
      I ALT  200,00
      Dankort  200,00
      Heraf moms  40,00
      02 10 26 12:41`,
    expected: ['Havnens Boghandel', '200.00', 'DKK', '40.00', '2026-10-02', 'shopping'],
  },
  {
    country: 'Romania',
    text: `FARMACIE TEIUL SRL
      CIF: RO1234567
      1 BUC X 24,20
      VITAMINA C  24,20 A
      TOTAL LEI  24,20
      TOTAL TVA  4,20
      CARD  24,20
      DATA: 02/10/2026
      BON FISCAL`,
    expected: ['Farmacie Teiul SRL', '24.20', 'RON', '4.20', '2026-10-02', 'health'],
  },
  {
    country: 'Italy',
    text: `Trattoria Aurora
      Via Roma 4, Bologna
      DOCUMENTO COMMERCIALE
      Coperto  10%  4,00
      Primi  10%  29,00
      TOTALE COMPLESSIVO  33,00
      di cui IVA  3,00
      Pagamento contante  50,00
      Resto  17,00
      Importo pagato  33,00
      02-10-2026 12:41`,
    expected: ['Trattoria Aurora', '33.00', 'EUR', '3.00', '2026-10-02', 'dining'],
  },
  {
    country: 'Brazil',
    text: `Auto Posto Ipê
      CNPJ: 12.345.678/0001-90
      GASOLINA  25,000 L X 6,00  150,00
      QTD. TOTAL DE ITENS  1
      VALOR TOTAL R$  150,00
      Cartão de Débito  150,00
      Tributos Totais Incidentes (Lei 12.741/2012) R$ 48,30
      Emissão 02/10/2026 12:41`,
    expected: ['Auto Posto Ipê', '150.00', 'BRL', '48.30', '2026-10-02', 'transport'],
  },
  {
    country: 'Chile',
    text: `Ferretería El Roble
      RUT: 76.123.456-K
      BOLETA ELECTRONICA
      Fecha: 02/10/2026
      Martillo  $11.900
      Neto  $10.000
      IVA  $1.900
      TOTAL  $11.900`,
    expected: ['Ferretería El Roble', '11900', 'CLP', '1900', '2026-10-02', 'shopping'],
  },
  {
    country: 'the United States',
    text: `Ridgeway Stop
      40 Elm St
      Dayton, OH 45402
      10/02/26 12:41 PM
      PUMP# 4
      UNLEADED  10.256G
      PRICE/GAL  $3.899
      FUEL TOTAL  $39.99
      CREDIT  $39.99`,
    expected: ['Ridgeway Stop', '39.99', 'USD', null, '2026-10-02', 'transport'],
  },
];
