import { parseArgs } from 'node:util';

import { DEMO_EMAIL } from '@expense-tracker/api/dev/demo/demo-patterns';
import { loadDevSecret } from '@expense-tracker/api/dev/dev-secrets';
import { concurrently } from 'concurrently';

import { waitForUrl } from './wait-for-url';

// `npm run dev`: starts each process, and says how to sign in once all of them answer.

type DevProcess = { name: string; command: string; cwd?: string; readyUrl: string };

const { values: options } = parseArgs({
  options: { 'backend-only': { type: 'boolean' }, 'fake-models': { type: 'boolean' } },
});
const { API_PORT = '3000', MODEL_SERVICE_PORT = '3001', PHONE_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

const processes: DevProcess[] = [
  {
    name: 'api',
    command: `node --import tsx apps/api/dev/main.ts ${options['fake-models'] ? '--fake-models' : ''}`,
    readyUrl: `http://127.0.0.1:${API_PORT}/health`,
  },
];
if (!options['fake-models']) {
  processes.push({
    name: 'model',
    command: 'node --import tsx apps/model-service/src/main.ts',
    readyUrl: `http://127.0.0.1:${MODEL_SERVICE_PORT}/health`,
  });
}
const addresses = [`API:      http://localhost:${API_PORT}`];
if (!options['backend-only']) {
  processes.push(
    {
      name: 'phone',
      command: `expo start --dev-client --port ${PHONE_PORT}`,
      cwd: 'apps/mobile/dev/phone',
      readyUrl: `http://localhost:${PHONE_PORT}/status`,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'apps/mobile/dev/preview',
      readyUrl: `http://localhost:${PREVIEW_PORT}`,
    },
  );
  addresses.push(
    `Phone:    connect the development build to port ${PHONE_PORT} of this computer`,
    `Preview:  http://localhost:${PREVIEW_PORT}`,
  );
}

const env = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_PORT: API_PORT,
  EXPO_UNSTABLE_HEADLESS: '1',
  LOG_LEVEL: 'warn',
  MODEL_SERVICE_TOKEN: loadDevSecret('model-service-token'),
  ...process.env,
};
const { result } = concurrently(
  processes.map((devProcess) => ({ ...devProcess, env })),
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
// Each process prints its own error. Exiting also ends the polling below.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await Promise.all(processes.map(({ readyUrl }) => waitForUrl(readyUrl)));
console.log(`
AI Expense Tracker is running.
  ${addresses.join('\n  ')}
Sign in as ${DEMO_EMAIL} for sample data, or with any other address for a new account.
The sign-in code is printed here.
`);
