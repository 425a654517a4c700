import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../session/session-context.ts';
import type { ApiClient } from './api-client.ts';

/**
 * An online-only action. It succeeds once the local database and the visible reports include its effect, so the
 * screen that the user returns to is already current.
 */
export function useCommand<Input = void, Result = unknown>(
  sendCommand: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, syncEngine } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendCommand(api, input),
    onSuccess: () => Promise.all([syncEngine.synchronize(), queryClient.invalidateQueries({ queryKey: ['report'] })]),
  });
}
