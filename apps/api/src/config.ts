import { isIP } from 'node:net';

import { omitBy } from 'es-toolkit';
import { type AnyObjectSchema, type InferType, number, object, string, type StringSchema, ValidationError } from 'yup';

const MIN_SECRET_LENGTH = 32;

/** A fault in the settings. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

function createUrlSchema(...schemes: string[]): StringSchema {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return string().test(
    'url',
    `\${path} must be a URL that starts with ${prefixes.join(' or ')}`,
    (url) => url === undefined || (URL.canParse(url) && prefixes.some((prefix) => url.startsWith(prefix))),
  );
}

/** Accepts a list such as "127.0.0.1, 10.0.0.0/8". */
function isAddressList(list: string | undefined): boolean {
  return list === undefined || list.split(',').every((range) => isIP(range.trim().replace(/\/\d{1,3}$/, '')) !== 0);
}

const secretSchema = string().required().min(MIN_SECRET_LENGTH);
const integerSchema = number().typeError('${path} must be a number').integer();
const portSchema = integerSchema.min(0).max(65_535);

export const configSchema = object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql').required(),
  SIGNING_KEY: secretSchema,
  ATTACHMENT_DIRECTORY: string().required(),
  MODEL_SERVICE_URL: createUrlSchema('http', 'https').required(),
  MODEL_SERVICE_TOKEN: secretSchema,
  SMTP_URL: createUrlSchema('smtp', 'smtps').required(),
  MAIL_FROM: string().required(),
  API_HOST: string().default('127.0.0.1'),
  API_PORT: portSchema.default(3000),
  TRUSTED_PROXIES: string().test('addresses', '${path} must list IP addresses or CIDR ranges', isAddressList),
  WORKER_HOST: string().default('127.0.0.1'),
  WORKER_PORT: portSchema.default(3002),
  EXTRACTION_CONCURRENCY: integerSchema.min(1),
  RATE_FEED_URL: createUrlSchema('http', 'https'),
  RATE_HISTORY_URL: createUrlSchema('http', 'https'),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = InferType<typeof configSchema>;

/** Validates `environment`, and reports every invalid setting in one error. An empty value counts as unset. */
export function parseConfig<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): InferType<Schema> {
  const settings = omitBy(environment, (value) => value === '');
  try {
    return schema.validateSync(settings, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      throw new ConfigurationError(`Invalid settings (see .env.example):\n  ${error.errors.join('\n  ')}`);
    }
    throw error;
  }
}

/** Validates the settings of an optional feature. Returns null when all of them are unset or empty. */
export function parseOptionalConfig<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): InferType<Schema> | null {
  const hasAnySetting = Object.keys(schema.fields).some((name) => environment[name]);
  return hasAnySetting ? parseConfig(schema, environment) : null;
}
