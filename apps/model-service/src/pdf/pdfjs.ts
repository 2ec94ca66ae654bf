// The only module that may load pdf.js. On Node 20 its polyfills replace these built-ins for the whole process with
// slower ones, and that JSON.stringify omits an error's message, which the inference pool sends to its parent.
const { parse, stringify } = JSON;
const pushDescriptor = Object.getOwnPropertyDescriptors(Array.prototype).push;

export const { getDocument, PDFWorker, Util, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');

Object.assign(JSON, { parse, stringify });
Object.defineProperty(Array.prototype, 'push', pushDescriptor);
