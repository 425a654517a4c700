import type { MemberUpdate } from '@fuel-fleet/domain/members';
import { useCommand } from '../../data/api/use-command.ts';
import { useAppNavigation } from '../../routes/routes.ts';
import { useToast } from '../../ui/Toast.tsx';

interface ProfileSubmission {
  submitValues: (changes: MemberUpdate) => Promise<unknown>;
  onSuccess: () => void;
}

/** The `useSubmittableForm` options of a form that saves part of the user's profile and then closes. */
export function useProfileSubmission(successMessage: string): ProfileSubmission {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const command = useCommand((api, body: MemberUpdate) => api.sendRequest('PATCH', '/account', { body }));
  return {
    submitValues: command.mutateAsync,
    onSuccess() {
      navigation.goBack();
      showToast(successMessage);
    },
  };
}
