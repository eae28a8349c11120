import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { FileRecord } from '@waypurse/domain/files/fileRecord';

import { useAccount } from '@/data/AccountProvider';
import { useDevice } from '@/device/DeviceContext';
import { ensureLocalCopy } from '@/files/localCopies';

export type LocalCopyQuery = UseQueryResult<{ path: string; uri: string }>;

/** The file's copy on this phone, which is downloaded on first use. Unmounting cancels that. */
export function useLocalCopy(record: FileRecord): LocalCopyQuery {
  const account = useAccount();
  const { files } = useDevice();
  return useQuery({
    queryKey: ['localCopy', record.row.id],
    async queryFn({ signal }) {
      const path = await ensureLocalCopy(files, account, record, signal);
      return { path, uri: await files.getFileUri(path) };
    },
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
