import type { ImagePoint } from '@expense-tracker/domain';

/** A rectangle on the upright, deskewed page, with the origin at the top left. Pixels for OCR, points for a PDF. */
export type Box = { left: number; top: number; right: number; bottom: number };

/** A run of text without a wide gap: a label, a table cell or an amount. */
export type TextSegment = {
  /** In logical order, also for right-to-left scripts. */
  text: string;
  box: Box;
  /** From 0 to 1; 1 for the text layer of a PDF. */
  confidence: number;
  /** For a photo: the segment's corners in the original image, clockwise from the start of the text's top edge. */
  corners?: ImagePoint[];
};

/** The segments of one printed row, from left to right. `text` joins them with spaces. */
export type TextLine = { text: string; box: Box; segments: TextSegment[] };

/** Positioned text, from top to bottom. OCR and the PDF text layer both produce it, and every parser reads it. */
export type TextPage = { width: number; height: number; lines: TextLine[] };
