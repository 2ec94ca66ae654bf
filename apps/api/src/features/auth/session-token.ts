import { ApiError } from '@expense-tracker/domain';
import { jwtVerify, SignJWT } from 'jose';

export type SessionClaims = { userId: string; sessionId: string; epoch: string };

type TokenPayload = { sub: string; sid: string; epoch: string };

const ALGORITHM = 'HS256';

export function createUnauthorizedError(cause?: unknown): ApiError {
  return new ApiError('unauthorized', 'Sign in to continue', { cause });
}

export function signSessionToken(claims: SessionClaims, expiresAt: Date, signingKey: string): Promise<string> {
  const payload: TokenPayload = { sub: claims.userId, sid: claims.sessionId, epoch: claims.epoch };
  return new SignJWT(payload)
    .setProtectedHeader({ alg: ALGORITHM })
    .setIssuedAt()
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(signingKey));
}

export async function verifySessionToken(token: string, signingKey: string): Promise<SessionClaims> {
  try {
    const { payload } = await jwtVerify<TokenPayload>(token, Buffer.from(signingKey), { algorithms: [ALGORITHM] });
    return { userId: payload.sub, sessionId: payload.sid, epoch: payload.epoch };
  } catch (error) {
    throw createUnauthorizedError(error);
  }
}
