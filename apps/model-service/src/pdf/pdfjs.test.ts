import './pdfjs';

import { expect, it } from 'vitest';

it("leaves JSON.stringify able to serialise an error's message", () => {
  expect(JSON.stringify(new Error('Damaged'), ['message'])).toBe('{"message":"Damaged"}');
});
