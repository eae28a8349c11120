import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { isImageType } from '@waypurse/domain/files/fileTypes';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { describeFailure } from '@/components/feedback/failure';
import { LoadingState } from '@/components/feedback/LoadingState';

import { ImageViewer } from './ImageViewer';
import type { LocalCopyQuery } from './useLocalCopy';

interface FilePreviewProps extends Pick<FileRecord, 'row'> {
  localCopy: LocalCopyQuery;
  /** Opens the file in the system's viewer. */
  onOpen(): void;
}

export function FilePreview({ row, localCopy, onOpen }: FilePreviewProps): ReactNode {
  // Older Android versions cannot decode HEIC.
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const isImage = isImageType(row.mimeType);

  if (localCopy.isPending) return <LoadingState label="Getting the file" />;
  if (localCopy.isError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Not on this phone yet"
        message={describeFailure(localCopy.error).message}
        action={{ label: 'Try again', onPress: localCopy.refetch }}
      />
    );
  }
  if (isImage && !hasDecodeError) {
    const { uri } = localCopy.data;
    return <ImageViewer uri={uri} label={row.title} onError={() => setHasDecodeError(true)} />;
  }
  return (
    <EmptyState
      icon={isImage ? 'image' : 'file-document'}
      title="Saved on this phone"
      message="It opens in your phone’s viewer, even without a connection."
      action={{ label: isImage ? 'Open image' : 'Open PDF', onPress: onOpen }}
    />
  );
}
