import type { FastifyInstance } from 'fastify';

import { runAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getLatestRateSnapshot } from './rate-repository';

export function registerRateRoutes(app: FastifyInstance, { database }: Dependencies): void {
  app.get('/rates/latest', ({ session }) => runAsUser(database, session.userId, getLatestRateSnapshot));
}
