import { type ReactNode, useEffect, useRef } from 'react';

import { shareBackup } from '@/files/backup';

import { ActionCard } from './ActionCard';
import { TaskControl } from './TaskControl';
import { useBackupTask } from './useBackupTask';

export function BackupCard(): ReactNode {
  const task = useBackupTask();
  const controllerRef = useRef<AbortController>(null);
  // Leaving cancels the backup, so that the share sheet never opens over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function createBackup(): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    return shareBackup(task.parts, task.startStep('Creating the backup'), controller.signal);
  }

  return (
    <ActionCard
      icon="folder-zip"
      title="Full backup"
      description="Every record and document in one zip file. It has no password, so keep it somewhere private."
    >
      <TaskControl task={task} label="Create backup" onPress={() => task.runTask(createBackup)} />
    </ActionCard>
  );
}
