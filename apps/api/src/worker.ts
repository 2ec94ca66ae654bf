import { configSchema, parseConfig } from './config';
import { startWorker } from './jobs/start-worker';
import { createProductionDependencies } from './production-dependencies';
import { runProcess } from './run-process';

await runProcess(async () => {
  const config = parseConfig(configSchema, process.env);
  const dependencies = await createProductionDependencies(config, process.env);
  const worker = await startWorker(dependencies, config.DATABASE_URL);

  return async () => {
    await worker.stop();
    await dependencies.database.destroy();
  };
});
