import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from './dependencies';
import { registerDeletionRoutes } from './features/account-deletion/deletion-routes';
import { registerAssistantRoutes } from './features/assistant/assistant-routes';
import { registerAttachmentRoutes } from './features/attachments/attachment-routes';
import { registerAccessControl } from './features/auth/access-control';
import { registerAuthRoutes } from './features/auth/auth-routes';
import { registerBillingRoutes } from './features/billing/billing-routes';
import { registerDraftRoutes } from './features/drafts/draft-routes';
import { registerExportRoutes } from './features/export/export-routes';
import { registerExtractionRoutes } from './features/extraction/extraction-routes';
import { registerHealthRoutes } from './features/health/health-routes';
import { registerPasskeyRoutes } from './features/passkeys/passkey-routes';
import { registerProfileRoutes } from './features/profile/profile-routes';
import { registerRateRoutes } from './features/rates/rate-routes';
import { registerSyncRoutes } from './features/sync/sync-routes';
import { createHttpServer } from './http/http-server';

export async function createApp(dependencies: Dependencies, trustedProxies?: string): Promise<FastifyInstance> {
  const app = createHttpServer(dependencies.logger, trustedProxies);
  await app.register(helmet);
  await app.register(compress, { global: false });
  await app.register(multipart);
  // iOS would write responses to its HTTP cache, which the app does not encrypt and which outlives the account.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  registerAccessControl(app, dependencies);

  registerAssistantRoutes(app, dependencies);
  registerAttachmentRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  registerDeletionRoutes(app, dependencies);
  registerDraftRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
  registerExtractionRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
  registerPasskeyRoutes(app, dependencies);
  registerProfileRoutes(app, dependencies);
  registerRateRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  return app;
}
