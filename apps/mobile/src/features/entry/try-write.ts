import { showToast } from '../../ui';
import { SAVE_FAILED_MESSAGE } from './transaction-form';

/** Runs `write`, which queues mutations, and tells the user when the device cannot store them. */
export function tryWrite(write: () => void): void {
  try {
    write();
  } catch {
    showToast('error', SAVE_FAILED_MESSAGE);
  }
}
