import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonAction } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Stack } from '@/components/layout/Stack';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { size } from '@/themes/tokens';

import type { BackupTask } from './useBackupTask';

/** The button that starts a task. A progress bar replaces it while the task runs. */
export function TaskControl({ task, ...action }: ButtonAction & { task: BackupTask }): ReactNode {
  const { stepLabel, percent, failure } = task;
  if (stepLabel !== null) {
    return (
      <Stack
        accessible
        role="progressbar"
        aria-label={stepLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
        justify="center"
        style={styles.progress}
      >
        <ProgressBar value={percent} max={100} tone="brand" />
        <Text variant="caption">{`${stepLabel} · ${percent}%`}</Text>
      </Stack>
    );
  }
  return (
    <>
      {failure !== null && <Banner tone="negative" message={failure} />}
      <Button variant="secondary" isCompact {...action} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: size.touchTarget } });
