// The first module to load pdf.js. It is JavaScript, so that a process can run it before it registers tsx, which would
// rewrite pdf.js and keep 130 MB for the source map.

// On Node 20, the polyfills of pdf.js replace these built-ins for the whole process. The replacements are slower, and
// that JSON.stringify omits non-enumerable properties, such as an error's message.
const { parse, stringify } = JSON;
const pushDescriptor = Object.getOwnPropertyDescriptors(Array.prototype).push;

await import('pdfjs-dist/legacy/build/pdf.mjs');

Object.assign(JSON, { parse, stringify });
Object.defineProperty(Array.prototype, 'push', pushDescriptor);
