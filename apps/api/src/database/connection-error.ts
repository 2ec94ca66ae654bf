import { ConfigurationError } from '../config';

const UNREACHABLE_ADVICE = 'PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address';
const LOGIN_ADVICE = 'PostgreSQL refused the login. Set the user and password in DATABASE_URL';

// Node.js error codes and PostgreSQL SQLSTATE values.
const ADVICE_BY_ERROR_CODE: Record<string, string> = {
  ECONNREFUSED: UNREACHABLE_ADVICE,
  ENOTFOUND: UNREACHABLE_ADVICE,
  EAI_AGAIN: UNREACHABLE_ADVICE,
  ENOENT: UNREACHABLE_ADVICE,
  ETIMEDOUT: UNREACHABLE_ADVICE,
  '28000': LOGIN_ADVICE,
  '28P01': LOGIN_ADVICE,
  '3D000': 'The database does not exist. Create it, or name another in DATABASE_URL',
  '42501': 'The role in DATABASE_URL lacks a privilege. It needs CREATEDB and CREATEROLE, and must own the database',
};

/** Rethrows `error`, as a `ConfigurationError` that says what to do when the cause is the PostgreSQL set-up. */
export function throwConnectionError(error: unknown, databaseUrl: string): never {
  const advice = error instanceof Error && 'code' in error ? ADVICE_BY_ERROR_CODE[String(error.code)] : undefined;
  if (advice === undefined) {
    throw error;
  }
  const { username, host, pathname } = new URL(databaseUrl);
  throw new ConfigurationError(`${advice} (now ${username}@${host}${pathname}).`, { cause: error });
}
