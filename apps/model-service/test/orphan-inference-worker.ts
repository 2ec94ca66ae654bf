// Prints the PID of a pool worker, which then kills this process and blocks its own event loop.
import { startInferencePool } from '../src/server/inference-pool';

const workerUrl = new URL('fake-inference-worker.ts', import.meta.url);
const pool = await startInferencePool({ workerUrl, workerCount: 1, maxQueueSize: 1, timeoutMs: 60_000 });
process.stdout.write(String(await pool.runTask('getPid')), () => pool.runTask('killParentWhileBlocked'));
