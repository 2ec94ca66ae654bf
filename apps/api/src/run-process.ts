import { once } from 'node:events';

import { ConfigurationError } from './config';

type StopFunction = () => Promise<void>;

/** Calls `start`, and on SIGINT or SIGTERM the function that it returned. */
export async function runProcess(start: () => Promise<StopFunction>): Promise<void> {
  try {
    const stop = await start();
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await stop();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
