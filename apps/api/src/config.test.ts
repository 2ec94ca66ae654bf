import { describe, expect, it } from 'vitest';

import { configSchema, parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://tracker:password@localhost/tracker',
  SIGNING_KEY: 'k'.repeat(32),
  ATTACHMENT_DIRECTORY: '/srv/attachments',
  MODEL_SERVICE_URL: 'http://127.0.0.1:3001',
  MODEL_SERVICE_TOKEN: 't'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'app@example.com',
};

function parseSettings(overrides) {
  return parseConfig(configSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

describe('the production settings', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('have no default for %s', (name) => {
    expect(() => parseSettings({ [name]: undefined })).toThrow(`${name} is a required field`);
  });

  it.each([
    ['SIGNING_KEY', 'secret', 'must be at least 32 characters'],
    ['SMTP_URL', 'mail.example.com:587', 'must be a URL that starts with smtp:// or smtps://'],
    ['MODEL_SERVICE_URL', 'localhost:3001', 'must be a URL that starts with http:// or https://'],
    ['API_PORT', 'http', 'must be a number'],
    ['TRUSTED_PROXIES', 'true', 'must list IP addresses or CIDR ranges'],
  ])('reject %s=%s', (name, value, expectedMessage) => {
    expect(() => parseSettings({ [name]: value })).toThrow(`${name} ${expectedMessage}`);
  });

  it('use the default for an empty value', () => {
    expect(parseSettings({ API_HOST: '' }).API_HOST).toBe('127.0.0.1');
  });
});
