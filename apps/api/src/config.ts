import { type AnyObjectSchema, type InferType, number, object, string, ValidationError } from 'yup';

const MIN_SECRET_LENGTH = 32;

/** A fault in the settings. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

const secretSchema = string().required().min(MIN_SECRET_LENGTH);
const urlSchema = string()
  .required()
  .test({ name: 'url', message: '${path} must be a URL', skipAbsent: true, test: (value) => URL.canParse(value) });

export const configSchema = object({
  DATABASE_URL: urlSchema,
  SIGNING_KEY: secretSchema,
  ATTACHMENT_DIRECTORY: string().required(),
  MODEL_SERVICE_URL: urlSchema,
  MODEL_SERVICE_TOKEN: secretSchema,
  SMTP_URL: urlSchema,
  MAIL_FROM: string().required(),
  API_HOST: string().default('127.0.0.1'),
  API_PORT: number().integer().min(0).default(3000),
  TRUSTED_PROXIES: string(),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = InferType<typeof configSchema>;

/** Validates `environment`, and reports every invalid setting in one error. */
export function parseConfig<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): InferType<Schema> {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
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
