/** Returns the address of the dev API on `hostname`. `npm run dev` sets the port. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${String(process.env.EXPO_PUBLIC_API_PORT ?? 3000)}`;
}
