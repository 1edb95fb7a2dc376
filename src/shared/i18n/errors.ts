import { ApiError, NetworkError, UnexpectedResponseError } from '../api/ApiError';
import { NewerFormatError } from '../store/persistence/format';
import { StorageError } from '../store/persistence/JsonStorage';
import { t } from '.';

/** Returns the sentence that tells a user why something failed. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof NetworkError) {
    return t('errors.network');
  }
  if (error instanceof UnexpectedResponseError) {
    return t('errors.unexpectedResponse');
  }
  if (error instanceof StorageError) {
    return t('errors.storage');
  }
  return t(error instanceof NewerFormatError ? 'errors.newerFormat' : 'errors.unknown');
}
