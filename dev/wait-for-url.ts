import waitFor from 'p-wait-for';

const POLL_INTERVAL_MS = 200;

async function isResponding(url: string): Promise<boolean> {
  const [request] = await Promise.allSettled([fetch(url)]);
  return request.status === 'fulfilled' && request.value.ok;
}

/** Resolves once a server that is starting answers `url` with a success status. */
export async function waitForUrl(url: string): Promise<void> {
  await waitFor(() => isResponding(url), { interval: POLL_INTERVAL_MS });
}
