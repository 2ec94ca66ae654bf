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

  it('omits a message that was extended after the stack was captured', () => {
    const lines = [];
    const logger = createLogger('info', { write: (line) => lines.push(line) });
    const error = new Error('Cannot mail user@example.com');
    Object.assign(error, { stack: error.stack, message: `${error.message}: 550` });

    logger.error(error, 'Request failed');

    expect(lines).toEqual([expect.not.stringContaining('user@example.com')]);
  });
});
