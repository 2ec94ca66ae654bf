import { ApiError, ExtractionError } from '@expense-tracker/domain';

import { registerTasks } from '../src/server/register-tasks';

registerTasks({
  getPid: () => process.pid,
  blockEventLoop: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  exitProcess: () => process.exit(1),
  throwExtractionError() {
    throw new ExtractionError('unreadable', "Couldn't read this document");
  },
  throwApiError() {
    throw new ApiError('invalid_request', 'input.kind "fax" is not supported');
  },
  killParentWhileBlocked() {
    process.kill(process.ppid, 'SIGKILL');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  },
});
