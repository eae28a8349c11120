import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { formatFileName } from '@waypurse/domain/files/format';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { reportOutcome } from '@/components/feedback/failure';
import { joinFacts } from '@/components/joinFacts';
import { Inline } from '@/components/layout/Stack';
import { requestConfirmation } from '@/components/overlays/confirm';
import { openSheet } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { useUploader } from '@/data/files';
import { useRow } from '@/data/ledger';
import { useDevice } from '@/device/DeviceContext';

import { AttachmentEditor } from '../AttachmentEditor';
import { DocumentEditor } from '../DocumentEditor';
import { describeFile } from './describeFile';
import { DOCUMENT_KIND_APPEARANCES } from './documentKinds';
import { FilePreview } from './FilePreview';
import { useLocalCopy } from './useLocalCopy';

const NOUNS = { 'vehicle-documents': 'Document', attachments: 'Attachment' };

/** Shows one file, uploaded or not, with Share, Edit and Delete. */
export function FileSheet({ record }: { record: FileRecord }): ReactNode {
  const { files } = useDevice();
  const { close } = useSheet();
  const uploader = useUploader();
  const localCopy = useLocalCopy(record);
  const [isExporting, setIsExporting] = useState(false);
  const storedRow = useRow(record.table, record.row.id);
  const row = storedRow ?? record.row;
  const noun = NOUNS[record.table];

  async function exportFile(method: 'shareFile' | 'openFile'): Promise<void> {
    if (!localCopy.data || isExporting) return;
    const metadata = { name: formatFileName(row.title, row.mimeType), mimeType: row.mimeType };
    setIsExporting(true);
    await reportOutcome(
      files
        .readFile(localCopy.data.path)
        .then((content) => files[method]({ ...metadata, chunks: [content] })),
    );
    setIsExporting(false);
  }

  function openEditor(): void {
    const Editor = record.table === 'attachments' ? AttachmentEditor : DocumentEditor;
    openSheet<{ initial: { id: string } }>(Editor, { initial: { id: row.id } });
  }

  async function deleteFile(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can',
      title: `Delete this ${noun.toLowerCase()}?`,
      message: `“${row.title}” will be deleted from this phone and your account. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    if (await reportOutcome(uploader.deleteFile(record), { title: `${noun} deleted` })) close();
  }

  return (
    <Sheet
      title={row.title}
      subtitle={joinFacts(
        'kind' in row && DOCUMENT_KIND_APPEARANCES[row.kind].label,
        describeFile(row),
      )}
      footer={
        <Inline gap="sm">
          <Button
            fill
            isCompact
            variant="secondary"
            icon="share-variant"
            label="Share"
            isDisabled={!localCopy.isSuccess}
            onPress={() => exportFile('shareFile')}
          />
          {storedRow && (
            <Button
              fill
              isCompact
              variant="secondary"
              icon="pencil"
              label="Edit"
              onPress={openEditor}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            color="negative"
            onPress={deleteFile}
          />
        </Inline>
      }
    >
      <FilePreview row={row} localCopy={localCopy} onOpen={() => exportFile('openFile')} />
    </Sheet>
  );
}
