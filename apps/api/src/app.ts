import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Dependencies } from './dependencies';
import { registerDeletionRoutes } from './features/account-deletion/deletion-routes';
import { registerAssistantRoutes } from './features/assistant/assistant-routes';
import { registerAttachmentRoutes } from './features/attachments/attachment-routes';
import { registerAccessControl } from './features/auth/access-control';
import { registerAuthRoutes } from './features/auth/auth-routes';
import { registerBillingRoutes } from './features/billing/billing-routes';
import { registerDraftRoutes } from './features/drafts/draft-routes';
import { registerExtractionRoutes } from './features/extraction/extraction-routes';
import { registerHealthRoutes } from './features/health/health-routes';
import { registerPasskeyRoutes } from './features/passkeys/passkey-routes';
import { registerProfileRoutes } from './features/profile/profile-routes';
import { registerRateRoutes } from './features/rates/rate-routes';
import { registerSyncRoutes } from './features/sync/sync-routes';
import { registerErrorHandlers } from './http/error-handlers';

// Long enough to receive the largest upload over a slow mobile connection.
const REQUEST_TIMEOUT_MS = 180_000;

/** `trustedProxies` lists the addresses whose X-Forwarded-For header names the client, separated by commas. */
export async function createApp(dependencies: Dependencies, trustedProxies?: string): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({ loggerInstance, requestTimeout: REQUEST_TIMEOUT_MS, trustProxy: trustedProxies });
  await app.register(helmet);
  await app.register(compress, { global: false });
  await app.register(multipart);
  registerErrorHandlers(app);
  registerAccessControl(app, dependencies);

  registerAssistantRoutes(app, dependencies);
  registerAttachmentRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  registerDeletionRoutes(app, dependencies);
  registerDraftRoutes(app, dependencies);
  registerExtractionRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
  registerPasskeyRoutes(app, dependencies);
  registerProfileRoutes(app, dependencies);
  registerRateRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  return app;
}
