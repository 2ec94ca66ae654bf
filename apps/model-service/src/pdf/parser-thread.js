// Runs the parsing half of pdf.js. It is JavaScript, because a thread cannot load TypeScript on Node 20.
import process from 'node:process';
import { workerData as port } from 'node:worker_threads';

import { WorkerMessageHandler } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// pdf.js is written for a Web Worker, which survives the rejection of a prefetch that nothing awaits.
process.on('unhandledRejection', () => undefined);
// With DecompressionStream, pdf.js inflates an image's whole stream. Without it, only the bytes that the image needs.
delete globalThis.DecompressionStream;
WorkerMessageHandler.initializeFromPort(port);
