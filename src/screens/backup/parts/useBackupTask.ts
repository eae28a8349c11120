import { BackupError } from '@waypurse/domain/backup/BackupError';
import { useRef, useState } from 'react';

import { describeFailure } from '@/components/feedback/failure';
import { useAccount } from '@/data/AccountProvider';
import { useUploader } from '@/data/files';
import { useDevice } from '@/device/DeviceContext';
import type { BackupParts } from '@/files/backup';

export interface BackupTask {
  parts: BackupParts;
  /** What the running task is doing, in the user's words. Null while idle. */
  stepLabel: string | null;
  percent: number;
  failure: string | null;
  /** Shows `label`, and returns the listener for that step's progress. */
  startStep(label: string): (fraction: number) => void;
  /** Does nothing if a task is running. It never rejects. */
  runTask(task: () => Promise<void>): Promise<void>;
}

export function useBackupTask(): BackupTask {
  const account = useAccount();
  const { files } = useDevice();
  const { queue } = useUploader();
  const [stepLabel, setStepLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  function startStep(label: string): (fraction: number) => void {
    setStepLabel(label);
    setPercent(0);
    return (fraction) => setPercent(Math.floor(fraction * 100));
  }

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailure(null);
    await task().catch((error) =>
      setFailure((error instanceof BackupError ? error : describeFailure(error)).message),
    );
    setStepLabel(null);
    isRunningRef.current = false;
  }

  return { parts: { account, files, queue }, stepLabel, percent, failure, startStep, runTask };
}
