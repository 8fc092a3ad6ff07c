import { failure, success, type Result } from '../../core/result';
import { UnusableDeviceError } from '../services/data-services';

/** Turns a rejection by the device's storage into a result that a form can show. */
export async function attemptStorage<Value>(work: () => Promise<Value>): Promise<Result<Value, 'storage'>> {
  try {
    return success(await work());
  } catch (error) {
    if (error instanceof UnusableDeviceError) return failure('storage', error.message);
    return failure('storage', 'This device’s storage is full or can’t be used. Free some space, then try again.');
  }
}
