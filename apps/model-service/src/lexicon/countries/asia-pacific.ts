import type { CountryProfiles } from './country-profile';

export const ASIA_PACIFIC: CountryProfiles = {
  CN: {
    languages: ['zh'],
    callingCode: 86,
    taxRates: [13, 6],
    terms: '微信, 支付宝, 人民币',
    places: `北京, 上海, 广州, 深圳, 成都, 杭州, 武汉, 南京, 重庆, 天津, 西安, 苏州, beijing, shanghai, shenzhen,
      guangzhou`,
  },
  TW: {
    languages: ['zh-Hant'],
    callingCode: 886,
    taxRates: [5],
    terms: '統一編號, 統編, 電子發票, 統一發票, 隨機碼, 悠遊卡',
    places: '台北, 臺北, 新北, 台中, 高雄, 台南, 桃園, 新竹, taipei',
  },
  HK: {
    languages: ['zh-Hant', 'en'],
    callingCode: 852,
    taxRates: [],
    terms: '八達通, hong kong, 香港',
    places: 'kowloon, wan chai, tsim sha tsui, causeway bay, mong kok, 九龍, 新界, 旺角',
  },
  JP: {
    languages: ['ja'],
    callingCode: 81,
    taxRates: [10, 8],
    terms: '消費税, 軽減税率, 株式会社, 登録番号',
    places: '東京, 大阪, 京都, 横浜, 名古屋, 札幌, 福岡, 神戸, 神奈川, 埼玉, 千葉, 北海道, tokyo, osaka',
    formats: [
      /T\d{13}\b/, // T1234567890123
    ],
  },
  KR: {
    languages: ['ko'],
    callingCode: 82,
    taxRates: [10],
    terms: '부가세, 사업자',
    places: '서울, 부산, 인천, 대구, 대전, 경기, 제주, seoul, busan',
    formats: [
      /\b\d{3}-\d{2}-\d{5}\b/, // 123-45-67890
    ],
  },
  IN: {
    languages: ['en', 'hi', 'mr', 'ta'],
    callingCode: 91,
    taxRates: [2.5, 9, 18, 5],
    terms: 'gst, gstin, cgst, sgst, igst, fssai, hsn, pvt ltd, upi, paytm, mrp, kot, nagar',
    places: `mumbai, delhi, bengaluru, bangalore, hyderabad, chennai, kolkata, pune, ahmedabad, jaipur, lucknow,
      gurgaon, gurugram, noida, chandigarh, kochi, indore, thane, goa, maharashtra, karnataka, tamil nadu, kerala,
      gujarat, haryana, pradesh`,
    formats: [
      /\d{2}[A-Z]{5}\d{4}[A-Z]\w{3}/, // 29ABCDE1234F1Z5
    ],
  },
  AU: {
    languages: ['en'],
    callingCode: 61,
    taxRates: [10],
    terms: 'gst, abn, pty ltd, eftpos, tax invoice',
    places: 'sydney, melbourne, brisbane, perth, adelaide, canberra, hobart, gold coast, cairns, queensland, nsw, qld',
    formats: [
      /ABN\D{0,5}\d{2} ?\d{3} ?\d{3} ?\d{3}/, // ABN 12 345 678 901
      /\b(?:NSW|VIC|QLD|WA|SA|TAS|ACT),? [2-7]\d{3}\b/, // NSW 2000
    ],
  },
  NZ: {
    languages: ['en'],
    callingCode: 64,
    taxRates: [15],
    terms: 'gst, eftpos, nz, tax invoice',
    places: 'auckland, wellington, christchurch, dunedin, queenstown, tauranga, rotorua',
    formats: [
      /GST\D{0,10}\d{2,3}-\d{3}-\d{3}\b/, // GST 12-345-678
    ],
  },
  MY: {
    languages: ['en', 'ms'],
    callingCode: 60,
    taxRates: [6],
    terms: 'gst, sst, sdn bhd, berhad, gst id, jalan, taman, tax invoice',
    places: `kuala lumpur, selangor, johor, penang, petaling jaya, shah alam, klang, melaka, ipoh, perak, kedah,
      pahang, sabah, sarawak, seremban, kuching, putrajaya`,
    formats: [
      /\d{5,7}-[A-Z]\b/, // 123456-X
    ],
  },
  SG: {
    languages: ['en'],
    callingCode: 65,
    taxRates: [7, 8, 9],
    terms: 'gst, pte ltd, uen, nets, paynow',
    places: 'orchard road, changi, jurong, tampines',
    formats: [
      /(?:Singapore|S'pore) ?\(?\d{6}/i, // Singapore 123456
    ],
  },
  ID: {
    languages: ['id'],
    callingCode: 62,
    taxRates: [11, 10],
    terms: 'npwp, ppn, pb1, qris, jl',
    places: `jakarta, surabaya, bandung, medan, semarang, bekasi, tangerang, depok, bogor, yogyakarta, denpasar, bali,
      makassar, malang`,
  },
  TH: {
    languages: ['th'],
    callingCode: 66,
    taxRates: [7],
    terms: 'promptpay',
    places: 'bangkok, phuket, chiang mai, pattaya, sukhumvit, กรุงเทพ',
    formats: [
      /(?<!\d)0\d{2}[357]5[0-7]\d{7}(?!\d)/, // 0105551234567
    ],
  },
  VN: {
    languages: ['vi'],
    callingCode: 84,
    taxRates: [10, 8],
    terms: 'gtgt, tnhh',
    places: 'hà nội, hồ chí minh, hcm, tphcm, đà nẵng, nha trang, hải phòng',
  },
  PH: {
    languages: ['en', 'fil'],
    callingCode: 63,
    taxRates: [12],
    terms: 'vatable, vat reg tin, vat exempt, bir, gcash, brgy',
    places: 'manila, quezon, makati, cebu, davao, taguig, pasig, pasay',
  },
  PK: {
    languages: ['en', 'ur'],
    callingCode: 92,
    taxRates: [17, 16, 18],
    terms: 'ntn, strn, fbr',
    places: 'karachi, lahore, islamabad, rawalpindi',
  },
  BD: {
    languages: ['en', 'bn'],
    callingCode: 880,
    taxRates: [15, 5],
    terms: 'mushak, bkash',
    places: 'dhaka, chittagong, ঢাকা',
  },
  LK: { languages: ['en', 'ta'], callingCode: 94, taxRates: [18], places: 'colombo, kandy' },
  NP: { languages: ['en', 'ne'], callingCode: 977, taxRates: [13], places: 'kathmandu, pokhara, lalitpur' },
  KH: { languages: ['en'], callingCode: 855, taxRates: [10], terms: 'vattin', places: 'phnom penh, siem reap' },
};
