import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

export type PositionedText = Pick<TextItem, 'str' | 'transform' | 'width'>;

type Annotation = {
  fieldType?: string;
  fieldValue?: unknown;
  hidden?: boolean;
  rect: [left: number, bottom: number, right: number, top: number];
};

const TEXT_FIELD_TYPE = 'Tx';
// Estimates in points, because a field's font size is often automatic.
const FONT_SIZE = 10;
const LINE_HEIGHT = 12;
const CHARACTER_WIDTH = 5;

/** Returns what was typed into a fillable form, such as an invoice template. The text layer omits it. */
export async function readFormFields(page: PDFPageProxy): Promise<PositionedText[]> {
  const annotations = (await page.getAnnotations()) as Annotation[];
  return annotations.flatMap(({ fieldType, fieldValue, hidden, rect: [left, bottom, right, top] }) => {
    if (fieldType !== TEXT_FIELD_TYPE || typeof fieldValue !== 'string' || hidden) {
      return [];
    }
    const lines = fieldValue.split(/\r\n?|\n/);
    const firstBaseline = lines.length === 1 ? (bottom + top) / 2 - FONT_SIZE / 3 : top - LINE_HEIGHT;
    return lines.map((line, index) => ({
      str: line,
      transform: [FONT_SIZE, 0, 0, FONT_SIZE, left, firstBaseline - index * LINE_HEIGHT],
      width: Math.min(right - left, line.length * CHARACTER_WIDTH),
    }));
  });
}
