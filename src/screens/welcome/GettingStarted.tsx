import { useNavigation } from '@react-navigation/native';
import { hasAnyExpense } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { openSheet } from '@/components/overlays/overlayStore';
import { useLedger, useRows } from '@/data/ledger';
import { useLocalValue } from '@/data/localValues';
import { BudgetEditor } from '@/screens/budgets/BudgetEditor';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

import { StepCard } from './parts/StepCard';

const IS_DISMISSED = { name: 'gettingStartedDismissed', defaultValue: false };

/** Leads a new account to its first expense and budget, then renders nothing. */
export function GettingStarted(): ReactNode {
  const navigation = useNavigation();
  const hasExpense = hasAnyExpense(useLedger());
  const hasBudget = useRows('budgets').length > 0;
  const [isDismissed, setIsDismissed] = useLocalValue(IS_DISMISSED);
  const dismissCard = (): Promise<boolean> => reportOutcome(setIsDismissed(true));

  if (isDismissed || (hasExpense && hasBudget)) return null;
  if (hasExpense) {
    return (
      <StepCard
        stepNumber={2}
        icon="chart-donut"
        title="Now set a limit"
        message="Pick one category to watch, and you’ll be warned here before it runs out."
        onDismiss={dismissCard}
      >
        <Button label="Set your first budget" onPress={() => openSheet(BudgetEditor, {})} />
      </StepCard>
    );
  }
  return (
    <StepCard
      stepNumber={hasBudget ? 2 : 1}
      icon="receipt-text-plus"
      title="Let’s get started"
      message="Log what you spend, and this page shows how your month is going."
      onDismiss={dismissCard}
    >
      <Button label="Add your first expense" onPress={() => openSheet(ExpenseEditor, {})} />
      <Button
        variant="text"
        label="Import a statement"
        onPress={() => navigation.navigate('Import')}
      />
    </StepCard>
  );
}
