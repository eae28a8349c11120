import { toWholePercent } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { ProgressBar } from '@/components/ProgressBar';

import type { Activity } from '../useImportFlow';

export function ActivityStep({ label, progress }: Activity): ReactNode {
  const progressTile = progress !== undefined && (
    <HeadlineTile label="Saved on this phone" value={`${toWholePercent(progress)}%`}>
      <ProgressBar value={progress} max={1} />
    </HeadlineTile>
  );
  return (
    <PanelScreen title="Import" panel={progressTile}>
      <LoadingState label={label} />
    </PanelScreen>
  );
}
