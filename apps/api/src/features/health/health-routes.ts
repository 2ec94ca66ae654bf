import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Dependencies } from '../../dependencies';

export function registerHealthRoutes(app: FastifyInstance, { database }: Dependencies): void {
  app.get('/health', { config: { access: 'public' }, logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
}
