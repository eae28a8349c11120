import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { NO_EDITS } from '@waypurse/domain/imports/review';
import { type ReactNode, useDeferredValue } from 'react';

import { requestConfirmation } from '@/components/overlays/confirm';

import { ReviewStep } from './review/ReviewStep';
import { AccountStep } from './steps/AccountStep';
import { ActivityStep } from './steps/ActivityStep';
import { DoneStep } from './steps/DoneStep';
import { QuestionStep } from './steps/QuestionStep';
import { StartStep } from './steps/StartStep';
import { type ImportFlow, useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const navigation = useNavigation();
  const flow = useImportFlow();
  const { stage, edits } = flow;
  // The progress stays on screen while the next step renders in the background.
  const previousActivity = useDeferredValue(flow.activity);
  const activity = flow.activity ?? previousActivity;

  usePreventRemove(stage.name === 'draft' && edits !== NO_EDITS && !activity, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave without importing?',
      message: 'Your ticks and changes to these rows will be lost.',
      confirmLabel: 'Leave',
      icon: 'arrow-left',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Unmounting `StageStep` releases its memoized elements, which hold every row of the file.
  return activity ? <ActivityStep {...activity} /> : <StageStep flow={flow} />;
}

function StageStep({ flow }: { flow: ImportFlow }): ReactNode {
  const { stage } = flow;
  switch (stage.name) {
    case 'start':
      return <StartStep flow={flow} />;
    case 'account':
      return <AccountStep flow={flow} file={stage.file} choices={stage.choices} />;
    case 'draft':
      return stage.draft.plan ? (
        <ReviewStep flow={flow} draft={stage.draft} plan={stage.draft.plan} />
      ) : (
        <QuestionStep flow={flow} draft={stage.draft} />
      );
    case 'done':
      return <DoneStep flow={flow} importId={stage.importId} totals={stage.totals} />;
  }
}
