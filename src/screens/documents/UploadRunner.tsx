import { useEffect } from 'react';

import { showToast } from '@/components/feedback/toast';
import { useUploader } from '@/data/files';
import { subscribeToForeground } from '@/data/foreground';
import { useDevice } from '@/device/DeviceContext';
import type { Upload } from '@/files/UploadQueue';

function showRejection({ row, rejection }: Upload): void {
  showToast({ tone: 'negative', title: `“${row.title}” wasn’t uploaded`, detail: rejection });
}

/** Uploads the queued files for as long as it is mounted. */
export function UploadRunner(): null {
  const { connectivity, files } = useDevice();
  const uploader = useUploader();

  useEffect(() => uploader.start(showRejection), [uploader]);
  useEffect(() => subscribeToForeground(uploader.resumeUploads), [uploader]);
  useEffect(() => connectivity.subscribe(uploader.resumeUploads), [connectivity, uploader]);
  useEffect(() => {
    // A failure is harmless: the next launch tries again, and the system also evicts its cache.
    files.clearTemporaryFiles().catch(() => undefined);
  }, [files]);
  return null;
}
