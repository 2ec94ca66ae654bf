import path from 'node:path';
import { parseArgs } from 'node:util';

import { createApp } from '../src/app';
import { configSchema, parseConfig } from '../src/config';
import { openDatabase } from '../src/database/open-database';
import type { Dependencies } from '../src/dependencies';
import { createModelServiceAssistant } from '../src/features/assistant/assistant';
import { createDiskAttachmentStorage } from '../src/features/attachments/attachment-storage';
import { createModelServiceExtractor } from '../src/features/extraction/extractor';
import { createModelServiceTranscriber } from '../src/features/extraction/transcriber';
import { parseRelyingParty } from '../src/features/passkeys/relying-party';
import { syncRates } from '../src/features/rates/rate-jobs';
import { startWorker } from '../src/jobs/start-worker';
import { createLogger } from '../src/logger';
import { createModelServiceClient } from '../src/model-service-client';
import { runProcess } from '../src/run-process';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database-admin';
import { seedDemoAccount } from './demo/seed-demo-account';
import { registerDevRoutes } from './dev-routes';
import { DATA_DIRECTORY, loadDevSecret } from './dev-secrets';
import { createFakeAssistant } from './fake-assistant';
import { createFakeExtractor } from './fake-extractor';
import { createFakeMailer } from './fake-mailer';
import { createFakePurchaseVerifier } from './fake-purchase-verifier';
import { createFakeRateSource } from './fake-rate-source';
import { createFakeTranscriber } from './fake-transcriber';

const FAKE_TRANSCRIBER_NOTICE =
  'Voice entry returns a sample transcript. Real speech recognition needs SPEECH_MODEL_DIRECTORY and npm run dev.';

const PREVIEW_RELYING_PARTY = {
  domain: 'localhost',
  origins: [`http://localhost:${process.env.PREVIEW_PORT ?? 8082}`],
};

// The dev entry: the API and its worker in one process, with fakes for the services outside this repository.
await runProcess(async () => {
  const hasFakeModels = parseArgs({ options: { 'fake-models': { type: 'boolean' } } }).values['fake-models'];
  const hasFakeTranscriber = hasFakeModels ?? !process.env.SPEECH_MODEL_DIRECTORY;
  const config = parseConfig(configSchema.omit(['SMTP_URL', 'MAIL_FROM']), {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    SIGNING_KEY: loadDevSecret('signing-key'),
    ATTACHMENT_DIRECTORY: path.join(DATA_DIRECTORY, 'attachments'),
    MODEL_SERVICE_URL: `http://127.0.0.1:${process.env.MODEL_SERVICE_PORT ?? 3001}`,
    MODEL_SERVICE_TOKEN: loadDevSecret('model-service-token'),
    API_HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const logger = createLogger(config.LOG_LEVEL);
  await createDatabaseIfMissing(config.DATABASE_URL);
  const database = await openDatabase(config.DATABASE_URL, logger);

  const mailer = createFakeMailer((email, code) => console.log(`Sign-in code for ${email}: ${code}`));
  const modelServiceClient = createModelServiceClient(config.MODEL_SERVICE_URL, config.MODEL_SERVICE_TOKEN);
  const dependencies: Dependencies = {
    assistant: hasFakeModels ? createFakeAssistant() : createModelServiceAssistant(modelServiceClient),
    attachmentStorage: createDiskAttachmentStorage(config.ATTACHMENT_DIRECTORY),
    database,
    extractor: hasFakeModels ? createFakeExtractor() : createModelServiceExtractor(modelServiceClient),
    logger,
    mailer,
    purchaseVerifiers: { 'app-store': createFakePurchaseVerifier(), 'google-play': createFakePurchaseVerifier() },
    rateSource: createFakeRateSource(),
    relyingParty: parseRelyingParty(process.env) ?? PREVIEW_RELYING_PARTY,
    signingKey: config.SIGNING_KEY,
    transcriber: hasFakeTranscriber ? createFakeTranscriber() : createModelServiceTranscriber(modelServiceClient),
  };
  if (hasFakeTranscriber) {
    console.log(FAKE_TRANSCRIBER_NOTICE);
  }
  await syncRates(dependencies);
  await seedDemoAccount(dependencies);

  const worker = await startWorker(dependencies, config.DATABASE_URL);
  const app = await createApp(dependencies);
  registerDevRoutes(app, database, mailer);
  await app.listen({ host: config.API_HOST, port: config.API_PORT });

  return async () => {
    await app.close();
    await worker.stop();
    await database.destroy();
  };
});
