import './load-pdfjs.js';

// A static import would not wait for the top-level `await` of load-pdfjs.js.
export const { getDocument, PDFWorker, Util, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
