import { describe, expect, it } from 'vitest';

import { parseReleaseApiUrl } from './release-api-url';

describe('parseReleaseApiUrl', () => {
  it.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])('rejects %j', (url) => {
    expect(() => parseReleaseApiUrl(url)).toThrow("EXPO_PUBLIC_API_URL must be the API's HTTPS address");
  });

  it('removes a trailing slash', () => {
    expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
  });
});
