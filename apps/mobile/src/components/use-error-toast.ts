import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/error-messages.ts';
import { useToast } from '../ui/Toast.tsx';

/** Returns a function that reports a failed action in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(t, error), 'error');
}
