import { toWholePercent } from '@waypurse/domain/text/text';
import { useState } from 'react';

import { type ExclusiveTask, useExclusiveTask } from '@/components/feedback/useExclusiveTask';
import { useAccount } from '@/data/AccountProvider';
import { useUploader } from '@/data/files';
import { useDevice } from '@/device/DeviceContext';
import type { BackupParts } from '@/files/backup';

export interface BackupTask extends ExclusiveTask {
  parts: BackupParts;
  /** What the running task is doing, in the user's words. Null while idle. */
  stepLabel: string | null;
  percent: number;
  /** Shows `label`, and returns the listener for that step's progress. */
  startStep(label: string): (fraction: number) => void;
}

export function useBackupTask(): BackupTask {
  const account = useAccount();
  const { files } = useDevice();
  const { queue } = useUploader();
  const [stepLabel, setStepLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const task = useExclusiveTask(() => setStepLabel(null));

  function startStep(label: string): (fraction: number) => void {
    setStepLabel(label);
    setPercent(0);
    return (fraction) => setPercent(toWholePercent(fraction));
  }

  return { ...task, parts: { account, files, queue }, stepLabel, percent, startStep };
}
