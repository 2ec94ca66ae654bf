import { configSchema, parseConfig } from './config';
import { registerHealthRoutes } from './features/health/health-routes';
import { createHttpServer } from './http/http-server';
import { startWorker } from './jobs/start-worker';
import { createProductionDependencies } from './production-dependencies';
import { runProcess } from './run-process';

await runProcess(async () => {
  const config = parseConfig(configSchema, process.env);
  const dependencies = await createProductionDependencies(config, process.env);
  const worker = await startWorker(dependencies, config.DATABASE_URL, config.EXTRACTION_CONCURRENCY);
  // A worker that takes no jobs must not pass its health check. The supervisor restarts the process.
  worker.completion.catch((error: unknown) => {
    dependencies.logger.fatal(error, 'The job queue stopped');
    process.exit(1);
  });

  const healthServer = createHttpServer(dependencies.logger);
  registerHealthRoutes(healthServer, dependencies);
  await healthServer.listen({ host: config.WORKER_HOST, port: config.WORKER_PORT });

  return async () => {
    await worker.stop();
    await healthServer.close();
    await dependencies.database.destroy();
  };
});
