import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { toWholePercent } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/layout/Stack';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useUploader, useUploadState } from '@/data/files';
import { spacing } from '@/themes/tokens';

/** The line beneath a file's row. It is absent once the server has the file. */
export function UploadStatus({ row }: Pick<FileRecord, 'row'>): ReactNode {
  const uploader = useUploader();
  const state = useUploadState(row.id);
  if (!state) return null;

  switch (state.status) {
    case 'waiting':
      return (
        <Inline gap="sm" style={styles.status}>
          <Icon name="cloud-upload-outline" size="sm" color="warning" />
          <Text variant="caption">Waiting to upload</Text>
        </Inline>
      );
    case 'sending':
      return (
        <Stack gap="xs" style={styles.status}>
          <ProgressBar value={state.fraction} max={1} tone="brand" />
          <Text variant="caption">{`Uploading ${toWholePercent(state.fraction)}%`}</Text>
        </Stack>
      );
    case 'failed':
      return (
        <Inline style={styles.status}>
          <Stack gap="xxs" fill>
            <Text variant="strongCaption" color="negative">
              Not uploaded yet
            </Text>
            <Text variant="caption">{state.message}</Text>
          </Stack>
          <Button
            variant="secondary"
            isCompact
            label="Retry"
            accessibleName={`Retry ${row.title}`}
            onPress={() => reportOutcome(uploader.retryUpload(row.id))}
          />
        </Inline>
      );
  }
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
