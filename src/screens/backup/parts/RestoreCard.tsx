import type { Backup } from '@waypurse/domain/backup/readBackup';
import { assertAccountEmpty, countRecords } from '@waypurse/domain/backup/restore';
import { getLocalDay } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { showToast } from '@/components/feedback/toast';
import { requestConfirmation } from '@/components/overlays/confirm';
import { useLedger } from '@/data/ledger';
import { openBackup, restoreBackup } from '@/files/backup';

import { ActionCard } from './ActionCard';
import { TaskControl } from './TaskControl';
import { useBackupTask } from './useBackupTask';

function describeContents({ rows, files }: Backup): string {
  const records = formatCount(
    countRecords((table) => rows[table]),
    'record',
  );
  return files.length === 0 ? records : `${records} and ${formatCount(files.length, 'document')}`;
}

function confirmRestore(backup: Backup): Promise<boolean> {
  const day = formatDay(getLocalDay(backup.createdAt));
  return requestConfirmation({
    tone: 'brand',
    icon: 'backup-restore',
    title: 'Restore this backup?',
    message: `It was made on ${day}, and holds ${describeContents(backup)}. Its categories, settings and currency (${backup.user.currency}) replace this account’s.`,
    confirmLabel: 'Restore',
  });
}

export function RestoreCard(): ReactNode {
  const ledger = useLedger();
  const task = useBackupTask();

  async function restoreFromFile(): Promise<void> {
    assertAccountEmpty(ledger);
    const file = await task.parts.files.pickFile();
    if (!file) return;
    const backup = await openBackup(file, task.startStep('Checking the backup'));
    if (!(await confirmRestore(backup))) return;
    await restoreBackup(task.parts, backup, task.startStep('Restoring'));
    showToast({ title: 'Backup restored', detail: describeContents(backup) });
  }

  return (
    <ActionCard
      icon="backup-restore"
      title="Restore"
      description="Bring a backup into an account that has no records yet."
    >
      <TaskControl
        task={task}
        label="Choose backup"
        onPress={() => task.runTask(restoreFromFile)}
      />
    </ActionCard>
  );
}
