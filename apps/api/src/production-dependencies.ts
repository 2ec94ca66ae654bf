import type { Config } from './config';
import { openDatabase } from './database/open-database';
import type { Dependencies } from './dependencies';
import { createModelServiceAssistant } from './features/assistant/assistant';
import { createDiskAttachmentStorage } from './features/attachments/attachment-storage';
import { createSmtpMailer } from './features/auth/mailer';
import { loadPurchaseVerifiers } from './features/billing/load-purchase-verifiers';
import { createModelServiceExtractor } from './features/extraction/extractor';
import { createModelServiceTranscriber } from './features/extraction/transcriber';
import { parseRelyingParty } from './features/passkeys/relying-party';
import { createFeedRateSource, PUBLIC_RATE_FEEDS } from './features/rates/rate-source';
import { createLogger } from './logger';
import { createModelServiceClient } from './model-service-client';

export async function createProductionDependencies(
  config: Config,
  environment: NodeJS.ProcessEnv,
): Promise<Dependencies> {
  const relyingParty = parseRelyingParty(environment);
  const purchaseVerifiers = await loadPurchaseVerifiers(environment);
  const logger = createLogger(config.LOG_LEVEL);
  const modelServiceClient = createModelServiceClient(config.MODEL_SERVICE_URL, config.MODEL_SERVICE_TOKEN);
  return {
    assistant: createModelServiceAssistant(modelServiceClient),
    attachmentStorage: createDiskAttachmentStorage(config.ATTACHMENT_DIRECTORY),
    database: await openDatabase(config.DATABASE_URL, logger),
    extractor: createModelServiceExtractor(modelServiceClient),
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    purchaseVerifiers,
    rateSource: createFeedRateSource({
      dailyUrlTemplates: config.RATE_FEED_URL ? [config.RATE_FEED_URL] : PUBLIC_RATE_FEEDS.dailyUrlTemplates,
      historyUrlTemplate: config.RATE_HISTORY_URL ?? PUBLIC_RATE_FEEDS.historyUrlTemplate,
    }),
    relyingParty,
    signingKey: config.SIGNING_KEY,
    transcriber: createModelServiceTranscriber(modelServiceClient),
  };
}
