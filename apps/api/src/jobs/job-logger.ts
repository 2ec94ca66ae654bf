import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards graphile-worker's errors. Its own text is dropped, because it quotes error messages. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger((scope) => (_level, message, details) => {
    const error: unknown = details?.error ?? details?.fatalError;
    if (error === undefined) {
      logger.debug(message);
    } else {
      logger.error({ err: error, job: scope.taskIdentifier }, 'Job failed');
    }
  });
}
