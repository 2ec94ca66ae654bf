import { createApp } from './app';
import { configSchema, parseConfig } from './config';
import { createProductionDependencies } from './production-dependencies';
import { runProcess } from './run-process';

await runProcess(async () => {
  const config = parseConfig(configSchema, process.env);
  const dependencies = await createProductionDependencies(config, process.env);
  const app = await createApp(dependencies, config.TRUSTED_PROXIES);
  await app.listen({ host: config.API_HOST, port: config.API_PORT });

  return async () => {
    await app.close();
    await dependencies.database.destroy();
  };
});
