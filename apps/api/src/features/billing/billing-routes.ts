import { purchaseSchema, STORES } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import { runAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getProfile } from '../profile/profile-repository';
import { handleNotification, submitPurchase } from './subscription-service';

const webhookParametersSchema = purchaseSchema.pick(['store']);

export function registerBillingRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  // The app asks before checkout, so that nobody pays for a purchase that this server cannot verify.
  app.get('/billing/stores', () => ({ stores: STORES.filter((store) => dependencies.purchaseVerifiers[store]) }));

  app.post('/billing/purchases', { config: { access: 'purchase' } }, async ({ session, body }) => {
    await submitPurchase(dependencies, session.userId, purchaseSchema.validateSync(body));
    return runAsUser(dependencies.database, session.userId, getProfile);
  });

  app.post('/billing-webhook/:store', { config: { access: 'public' } }, async ({ params, body, headers }, reply) => {
    const { store } = webhookParametersSchema.validateSync(params);
    await handleNotification(dependencies, store, { body, authorization: headers.authorization });
    return reply.status(204).send();
  });
}
