import { describe, expect, it } from 'vitest';

import { throwConnectionError } from './connection-error';

const DATABASE_URL = 'postgres://tracker:secret@localhost:5432/expenses';

function buildError(code) {
  return Object.assign(new Error('Original message'), { code });
}

describe('throwConnectionError', () => {
  it.each([
    ['ECONNREFUSED', 'PostgreSQL is not reachable'],
    ['28P01', 'PostgreSQL refused the login'],
    ['42501', 'It needs CREATEDB and CREATEROLE'],
    ['XX000', 'Original message'],
  ])('reports the code %s as "%s"', (code, expectedMessage) => {
    expect(() => throwConnectionError(buildError(code), DATABASE_URL)).toThrow(expectedMessage);
  });

  it('names the address without its password', () => {
    expect(() => throwConnectionError(buildError('28P01'), DATABASE_URL)).toThrow(
      '(now tracker@localhost:5432/expenses)',
    );
  });
});
