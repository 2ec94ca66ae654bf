import type { CountryProfiles } from './country-profile';

const US_STATE =
  `AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY NC ND
  OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY`.replace(/\s+/g, '|');
// Austin, TX 78701. "ID 12345" is usually an identifier, so Idaho needs its own first digits.
const US_STATE_AND_ZIP_CODE = new RegExp(String.raw`[ ,.](?!ID(?! ?83))(?:${US_STATE})[\s,.]{0,2}\d{5}\b`);
const US_CITY_AND_STATE = new RegExp(`[A-Za-z], ?(?:${US_STATE})$`, 'm'); // Austin, TX
const NORTH_AMERICAN_PHONE = /(?:\([2-9]\d{2}\)[ -]?|\b[2-9]\d{2}[ ./-])\d{3}[.-]\d{4}\b/; // (512) 555-0100
const MONTH_FIRST_DATE = /\b(?:0?[1-9]|1[0-2])\/(?:1[3-9]|[23]\d)\/\d{2}/; // 10/25/26

export const AMERICAS: CountryProfiles = {
  US: {
    languages: ['en'],
    callingCode: 1,
    taxRates: [],
    localTaxRates: { min: 4, max: 11 },
    terms: 'sales tax, state tax, county tax, usa, llc, ebt, crv, us debit, pkwy',
    places: `new york, brooklyn, los angeles, chicago, houston, phoenix, san antonio, san diego, dallas, austin,
      san francisco, seattle, denver, boston, las vegas, portland, miami, atlanta, orlando, nashville, detroit,
      minneapolis, honolulu, new orleans, baltimore, milwaukee, sacramento, pittsburgh, tampa, texas, florida, ohio,
      illinois, michigan, arizona, colorado, oregon, new jersey`,
    formats: [US_STATE_AND_ZIP_CODE, US_CITY_AND_STATE, NORTH_AMERICAN_PHONE, MONTH_FIRST_DATE],
  },
  CA: {
    languages: ['en', 'fr'],
    callingCode: 1,
    taxRates: [5, 13, 15, 7, 9.975],
    terms: 'gst, hst, pst, qst, tps, tvq, tvh, interac',
    places: `toronto, montréal, vancouver, calgary, edmonton, ottawa, winnipeg, québec, mississauga, brampton, burnaby,
      halifax, saskatoon, kelowna, gatineau, banff, whistler, ontario, alberta, british columbia, manitoba,
      saskatchewan, nova scotia`,
    formats: [
      /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d\b/, // K1A 0B1
      /\d ?RT ?000\d/, // 123456789 RT0001
      /, ?(?:ON|BC|AB|QC|MB|SK|NS|NB)\b/, // Guelph, ON
      NORTH_AMERICAN_PHONE,
    ],
  },
  MX: {
    languages: ['es'],
    callingCode: 52,
    taxRates: [16],
    terms: 'rfc, sa de cv, de cv, ieps, cfdi, régimen, colonia, mesero, 100 mn',
    places: `cdmx, ciudad de méxico, guadalajara, monterrey, puebla, tijuana, cancún, querétaro, zapopan, toluca,
      oaxaca, veracruz, jalisco, nuevo león, chihuahua, sonora, sinaloa, yucatán, quintana roo`,
    formats: [
      /\b[A-Z]{3,4}-?\d{6}-?[A-Z][A-Z\d]{2}\b/, // ABC010203XY4
    ],
  },
  BR: {
    languages: ['pt'],
    callingCode: 55,
    taxRates: [],
    terms: 'cnpj, cpf, icms, nfc e, cupom fiscal, danfe, tributos, ltda, eireli',
    places: `são paulo, rio de janeiro, brasília, fortaleza, belo horizonte, manaus, curitiba, recife, porto alegre,
      goiânia, campinas, florianópolis`,
    formats: [
      /\d{3}\.\d{3}\/\d{4}-\d{2}/, // 12.345.678/0001-90
    ],
  },
  AR: {
    languages: ['es'],
    callingCode: 54,
    taxRates: [21, 10.5],
    terms: 'cuit, afip, ingresos brutos, iibb, responsable inscripto',
    places: 'buenos aires, caba, rosario, mendoza, la plata, tucumán, bariloche',
    formats: [
      /\b[23]\d-\d{8}-\d\b/, // 30-12345678-9
    ],
  },
  CL: {
    languages: ['es'],
    callingCode: 56,
    taxRates: [19],
    terms: 'rut, sii, boleta electrónica, transbank, redcompra',
    places: 'santiago, valparaíso, viña del mar, las condes, providencia, antofagasta',
    formats: [
      /\b\d{2}\.\d{3}\.\d{3}-[\dK]\b/, // 76.123.456-K
    ],
  },
  CO: {
    languages: ['es'],
    callingCode: 57,
    taxRates: [19, 8],
    terms: 'nit, dian, impoconsumo, régimen común',
    places: 'bogotá, medellín, barranquilla, bucaramanga',
  },
  PE: {
    languages: ['es'],
    callingCode: 51,
    taxRates: [18],
    terms: 'ruc, igv, sunat, boleta de venta',
    places: 'lima, arequipa, cusco, miraflores, trujillo',
  },
  EC: {
    languages: ['es'],
    callingCode: 593,
    taxRates: [12, 15],
    terms: 'ruc, clave de acceso',
    places: 'quito, guayaquil',
  },
  UY: { languages: ['es'], callingCode: 598, taxRates: [22], terms: 'rut, dgi', places: 'montevideo, punta del este' },
  PY: {
    languages: ['es'],
    callingCode: 595,
    taxRates: [10],
    terms: 'ruc, timbrado',
    places: 'asunción, ciudad del este',
  },
  BO: { languages: ['es'], callingCode: 591, taxRates: [13], terms: 'nit', places: 'la paz, cochabamba' },
  CR: {
    languages: ['es'],
    callingCode: 506,
    taxRates: [13],
    terms: 'cédula jurídica',
    places: 'alajuela, heredia, escazú',
  },
  GT: { languages: ['es'], callingCode: 502, taxRates: [12], terms: 'nit', places: 'quetzaltenango, mixco' },
  DO: {
    languages: ['es'],
    callingCode: 1,
    taxRates: [18],
    terms: 'itbis, rnc, ncf',
    places: 'santo domingo, punta cana',
  },
  PA: { languages: ['es'], callingCode: 507, taxRates: [7], terms: 'itbms, ruc', places: 'ciudad de panamá' },
  JM: { languages: ['en'], callingCode: 1, taxRates: [15], terms: 'gct', places: 'montego bay, ocho rios' },
};
