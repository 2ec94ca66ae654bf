import { describe, expect, it } from 'vitest';

import { createLogger } from './logger';

describe('createLogger', () => {
  it("omits the user's data that an error quotes", () => {
    const lines = [];
    const logger = createLogger('info', { write: (line) => lines.push(line) });
    const cause = Object.assign(new Error('Rejected user@example.com'), { detail: 'Key (user@example.com) exists' });

    logger.error(new Error('Cannot mail user@example.com', { cause }), 'Request failed');

    expect(lines).toEqual([expect.not.stringContaining('user@example.com')]);
  });
});
