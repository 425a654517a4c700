import type { ImportResult } from '@fuel-fleet/domain/imports';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useCommand } from '../../data/api/use-command.ts';
import type { Account } from '../../data/session/account.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { Routes } from '../../routes/routes.ts';

/** Allows for a 10 MB upload on a weak connection. */
const IMPORT_TIMEOUT_MS = 180_000;

type ImportRequest = Routes['ImportPreview'];

async function sendImport(
  { api, fileStore }: Account,
  { kind, file, mapping }: ImportRequest,
  { dryRun }: { dryRun: boolean },
): Promise<ImportResult> {
  return api.sendRequest('POST', `/imports/${kind}`, {
    query: { dryRun, mapping: JSON.stringify(mapping) },
    content: await fileStore.readPickedFile(file.uri),
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
}

export function useImportPreview(request: ImportRequest): UseQueryResult<ImportResult> {
  const account = useAccount();
  return useQuery({
    queryKey: ['import', request],
    queryFn: () => sendImport(account, request, { dryRun: true }),
    staleTime: Infinity,
  });
}

export function useImportCommand(request: ImportRequest): UseMutationResult<ImportResult, Error, void> {
  const account = useAccount();
  return useCommand(() => sendImport(account, request, { dryRun: false }));
}
