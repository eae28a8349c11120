import { useNavigation } from '@react-navigation/native';
import { countRows, type StatementTotals } from '@waypurse/domain/statements/totals';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelScreen } from '@/components/layout/PanelScreen';

import { TotalsPanel } from '../TotalsPanel';
import type { ImportFlow } from '../useImportFlow';
import { useUndoImport } from '../useUndoImport';

interface DoneStepProps {
  flow: ImportFlow;
  importId: string;
  totals: StatementTotals;
}

export function DoneStep({ flow, importId, totals }: DoneStepProps): ReactNode {
  const navigation = useNavigation();
  const { isUndoing, undoImport } = useUndoImport(importId);
  const { firstDate: start, lastDate: end } = totals;

  function showExpenses(): void {
    if (start && end) navigation.navigate('FilteredExpenses', { start, end });
  }

  async function undoAndRestart(): Promise<void> {
    if (await undoImport()) flow.restartFlow();
  }

  return (
    <PanelScreen title="Import" panel={<TotalsPanel totals={totals} />}>
      <EmptyState
        icon="check-bold"
        tone="positive"
        title={`${formatCount(countRows(totals), 'row')} imported`}
        message="Your budgets, trends and insights now include them."
        action={{ label: 'See expenses', onPress: showExpenses }}
        secondaryAction={{ label: 'Import another file', onPress: flow.restartFlow }}
      />
      <Button
        variant="destructive"
        label="Undo this import"
        isBusy={isUndoing}
        onPress={undoAndRestart}
      />
    </PanelScreen>
  );
}
