/** A release sends session tokens and documents to this address, so it must use HTTPS. */
export function parseReleaseApiUrl(url: unknown = ''): string {
  if (typeof url !== 'string' || !/^https:\/\/[^\s/]\S*$/.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's HTTPS address, such as https://api.example.com, received "${String(url)}"`,
    );
  }
  // Request paths start with a slash.
  return url.replace(/\/$/, '');
}
