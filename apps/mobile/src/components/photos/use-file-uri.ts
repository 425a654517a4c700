import type { FileFormat } from '@fuel-fleet/domain/file-format';
import type { FileVariant } from '@fuel-fleet/domain/files';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../data/session/session-context.ts';

/** Resolves a record's file to a local URI. A failed download is retried whenever a pull brings changes. */
export function useFileUri(filePath: string, variant: FileVariant, format: FileFormat = 'jpg'): UseQueryResult<string> {
  const { fileStore } = useAccount();
  return useQuery({
    queryKey: ['file', filePath, variant, format],
    queryFn: () => fileStore.getFileUri(filePath, variant, format),
  });
}
