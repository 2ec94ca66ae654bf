import { showToast } from './toast';

export const SAVE_FAILED_MESSAGE = "Couldn't save. Check your phone's free space and try again.";

/** Runs `write`, which queues mutations, and tells the user when the device cannot store them. */
export function tryWrite(write: () => void): void {
  try {
    write();
  } catch {
    showToast('error', SAVE_FAILED_MESSAGE);
  }
}
