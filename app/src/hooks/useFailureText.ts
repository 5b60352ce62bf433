import { useTranslation } from 'react-i18next';
import { RequestError, type ApiFailure } from '../api/failure';

const isFailure = (error: unknown): error is ApiFailure =>
  error instanceof Object && !(error instanceof Error) && 'code' in error;

/** Puts a failed query, mutation or request into words. */
export function useFailureText() {
  const { t } = useTranslation();
  return (error: unknown) => {
    const failure = error instanceof RequestError ? error.failure : error;
    if (!isFailure(failure) || failure.code === 'internal') {
      return { offline: false, message: t('common.failure.unexpected') };
    }
    const offline = failure.code === 'unreachable';
    return {
      offline,
      message: offline ? t('common.failure.offlineHint') : failure.message,
      fields: failure.fields,
    };
  };
}
