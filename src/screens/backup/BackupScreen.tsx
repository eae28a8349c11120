import { countLedgerRecords } from '@waypurse/domain/backup/restore';
import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { formatFileSize } from '@waypurse/domain/files/format';
import { listAllFiles, sumFileSizes } from '@waypurse/domain/files/queries';
import { formatCount, formatInteger } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { useUploads } from '@/data/files';
import { useLedger } from '@/data/ledger';

import { ActionCard } from './parts/ActionCard';
import { BackupCard } from './parts/BackupCard';
import { ExportSheet } from './parts/ExportSheet';
import { RestoreCard } from './parts/RestoreCard';

function describeFiles(records: readonly FileRecord[]): string {
  if (records.length === 0) return 'No documents';
  const sizeBytes = sumFileSizes(records);
  return `And ${formatCount(records.length, 'document')} · ${formatFileSize(sizeBytes)}`;
}

export function BackupScreen(): ReactNode {
  const ledger = useLedger();
  const uploads = useUploads();
  return (
    <PanelScreen
      title="Export and backup"
      panel={
        <HeadlineTile
          label="Your records"
          value={formatInteger(countLedgerRecords(ledger))}
          caption={describeFiles(listAllFiles(ledger, uploads))}
        />
      }
    >
      <Stack gap="sm">
        <ActionCard
          icon="table"
          title="Spreadsheet"
          description="Expenses and income for any period, for Excel, Numbers or Google Sheets."
        >
          <Button
            variant="secondary"
            isCompact
            label="Export CSV"
            onPress={() => openSheet(ExportSheet, {})}
          />
        </ActionCard>
        <BackupCard />
        <RestoreCard />
      </Stack>
    </PanelScreen>
  );
}
