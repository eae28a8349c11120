import { buildImportChanges } from '@waypurse/domain/imports/changes';
import {
  type ImportChoices,
  type ImportDraft,
  prepareDraft,
  type StatementFile,
} from '@waypurse/domain/imports/draft';
import type { ImportPlan } from '@waypurse/domain/imports/plan';
import { type ReviewEdits, NO_EDITS } from '@waypurse/domain/imports/review';
import { assertByteCount } from '@waypurse/domain/statements/limits';
import { readTable } from '@waypurse/domain/statements/readTable';
import { StatementError } from '@waypurse/domain/statements/StatementError';
import type { StatementTotals } from '@waypurse/domain/statements/totals';
import { startTransition, useState } from 'react';

import { useExclusiveTask } from '@/components/feedback/useExclusiveTask';
import { useToday } from '@/data/clock';
import { useCommitJob, useLedger } from '@/data/ledger';
import { useDevice } from '@/device/DeviceContext';
import type { PickedFile } from '@/device/files';
import { runInSlices, yieldToEventLoop } from '@/sync/scheduling';

const EXPORT_ACCOUNT_NAME = 'Waypurse export';

type Stage =
  | { name: 'start' }
  | { name: 'account'; file: StatementFile; choices?: ImportChoices }
  | { name: 'draft'; draft: ImportDraft }
  | { name: 'done'; importId: string; totals: StatementTotals };

export interface Activity {
  label: string;
  /** From 0 to 1, if it is known. */
  progress?: number;
}

export interface ImportFlow {
  stage: Stage;
  activity: Activity | null;
  /** Why the last action failed. The stage is then unchanged. */
  failure: string | null;
  edits: ReviewEdits;
  setEdits(update: (edits: ReviewEdits) => ReviewEdits): void;
  pickFile(): void;
  applyChoices(file: StatementFile, choices: ImportChoices): void;
  changeAccount(draft: ImportDraft): void;
  saveDraft(draft: ImportDraft, plan: ImportPlan, totals: StatementTotals): void;
  restartFlow(): void;
}

async function readFile(file: PickedFile): Promise<StatementFile> {
  assertByteCount(file.sizeBytes);
  const bytes = await file.readBytes().catch(() => {
    throw new StatementError('This file couldn’t be opened. Save it to this phone, and try again.');
  });
  return { name: file.name, table: await runInSlices(readTable(bytes)) };
}

export function useImportFlow(): ImportFlow {
  const { files, cryptography, haptics } = useDevice();
  const ledger = useLedger();
  const today = useToday();
  const commitJob = useCommitJob();
  const [stage, setStage] = useState<Stage>({ name: 'start' });
  const [activity, setActivity] = useState<Activity | null>(null);
  const { failure, clearFailure, runTask } = useExclusiveTask(() => setActivity(null));
  const [edits, setEdits] = useState(NO_EDITS);

  /** Keeps the change of screen, and the work that follows, out of the task that handles the tap. */
  function startActivity(started: Activity): Promise<void> {
    startTransition(() => setActivity(started));
    return yieldToEventLoop();
  }

  async function showDraft(file: StatementFile, choices: ImportChoices): Promise<void> {
    await startActivity({ label: 'Checking the rows' });
    setStage({
      name: 'draft',
      draft: await runInSlices(prepareDraft(ledger, file, choices, today)),
    });
  }

  async function openFile(): Promise<void> {
    const pickedFile = await files.pickFile();
    if (!pickedFile) return;
    await startActivity({ label: 'Reading the file' });
    const file = await readFile(pickedFile);
    setEdits(NO_EDITS);
    if (file.table.format === 'export') await showDraft(file, { accountName: EXPORT_ACCOUNT_NAME });
    else setStage({ name: 'account', file });
  }

  async function commitDraft(
    draft: ImportDraft,
    plan: ImportPlan,
    totals: StatementTotals,
  ): Promise<void> {
    const label = 'Importing';
    const showProgress = (progress: number): void => setActivity({ label, progress });
    await startActivity({ label, progress: 0 });
    const importId = cryptography.createId();
    const changes = await runInSlices(
      buildImportChanges(ledger, { ...draft, plan }, edits, importId),
    );
    await commitJob(`Import ${draft.file.name}`, changes, showProgress);
    haptics.play('success');
    setStage({ name: 'done', importId, totals });
  }

  return {
    stage,
    activity,
    failure,
    edits,
    setEdits,
    pickFile: () => runTask(openFile),
    applyChoices: (file, choices) => runTask(() => showDraft(file, choices)),
    changeAccount: ({ file, choices }) => setStage({ name: 'account', file, choices }),
    saveDraft: (draft, plan, totals) => runTask(() => commitDraft(draft, plan, totals)),
    restartFlow: () => {
      clearFailure();
      setStage({ name: 'start' });
    },
  };
}
