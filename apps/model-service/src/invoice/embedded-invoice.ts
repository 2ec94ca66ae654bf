import { type CalendarDate, type DecimalString, isCurrencyCode } from '@expense-tracker/domain';
import { decodeXML } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import { DateTime } from 'luxon';

/** The header of an e-invoice. Amounts are unsigned. */
export type EmbeddedInvoice = {
  total: DecimalString;
  tax: DecimalString | null;
  currency: string;
  date: CalendarDate | null;
  seller: string | null;
  buyer: string | null;
  isCreditNote: boolean;
};

/** Besides these properties, it maps the name of each child element to a list of elements. */
type XmlElement = { text?: string; currencyID?: string };

// Element paths in CII (Factur-X and ZUGFeRD 2), ZUGFeRD 1 and UBL. "*" is any element.
const PATHS = {
  total: ['*/*/*/*/GrandTotalAmount', '*/LegalMonetaryTotal/TaxInclusiveAmount'],
  tax: ['*/*/*/*/TaxTotalAmount', '*/TaxTotal/TaxAmount'],
  currency: ['*/*/*/InvoiceCurrencyCode', '*/DocumentCurrencyCode'],
  date: ['*/*/IssueDateTime/DateTimeString', '*/IssueDate'],
  typeCode: ['*/*/TypeCode', '*/InvoiceTypeCode', '*/CreditNoteTypeCode'],
  seller: [
    '*/*/*/SellerTradeParty/Name',
    '*/AccountingSupplierParty/Party/PartyLegalEntity/RegistrationName',
    '*/AccountingSupplierParty/Party/PartyName/Name',
  ],
  buyer: [
    '*/*/*/BuyerTradeParty/Name',
    '*/AccountingCustomerParty/Party/PartyLegalEntity/RegistrationName',
    '*/AccountingCustomerParty/Party/PartyName/Name',
  ],
};
/** The credit notes among the document type codes of UNTDID 1001. */
const CREDIT_NOTE_TYPE_CODES = ['81', '83', '261', '262', '296', '308', '381', '396', '532'];
const AMOUNT_PATTERN = /^[+-]?(\d{1,12}(?:\.\d+)?)$/;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  ignoreAttributes: (name) => name !== 'currencyID',
  attributeNamePrefix: '',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  // Entities that the file defines itself can expand without bound. decodeXML knows only the standard ones.
  processEntities: false,
  // A name may be wrapped over several lines.
  tagValueProcessor: (_name, text) => decodeXML(text).replace(/[\s\p{Control}]+/gu, ' '),
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function listChildren(element: XmlElement, name: string): XmlElement[] {
  return Object.entries(element).flatMap(([childName, children]) =>
    Array.isArray(children) && (name === '*' || name === childName) ? (children as XmlElement[]) : [],
  );
}

function findElements(root: XmlElement, paths: string[]): XmlElement[] {
  return paths.flatMap((path) =>
    path.split('/').reduce((elements, name) => elements.flatMap((element) => listChildren(element, name)), [root]),
  );
}

/** A malformed attachment is no error: the page is read without it. */
function parseXml(xml: string): XmlElement {
  try {
    return parser.parse(xml) as XmlElement;
  } catch {
    return {};
  }
}

function parseUnsignedAmount(text: string | null | undefined): DecimalString | null {
  return AMOUNT_PATTERN.exec(text ?? '')?.[1] ?? null;
}

/** Reads Factur-X, ZUGFeRD or UBL. Returns null for any other XML, and for one without a total or a currency. */
export function parseEmbeddedInvoice(xml: string): EmbeddedInvoice | null {
  const root = parseXml(xml);
  const findText = (paths: string[]): string | null => findElements(root, paths).find(({ text }) => text)?.text ?? null;
  const signedTotal = findText(PATHS.total) ?? '';
  const total = parseUnsignedAmount(signedTotal);
  const currency = findText(PATHS.currency) ?? '';
  if (total === null || !isCurrencyCode(currency)) {
    return null;
  }
  // The tax may be stated a second time, in the currency of the seller's accounts.
  const tax = findElements(root, PATHS.tax).find(({ currencyID = currency }) => currencyID === currency);
  return {
    total,
    tax: parseUnsignedAmount(tax?.text),
    currency,
    date: DateTime.fromISO(findText(PATHS.date)?.slice(0, 'YYYY-MM-DD'.length) ?? '').toISODate(),
    seller: findText(PATHS.seller),
    buyer: findText(PATHS.buyer),
    isCreditNote:
      signedTotal.startsWith('-') ||
      'CreditNote' in root ||
      CREDIT_NOTE_TYPE_CODES.includes(findText(PATHS.typeCode) ?? ''),
  };
}
