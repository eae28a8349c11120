import { hasAnyExpense } from '@waypurse/domain/expenses/filters';
import type { ReactNode } from 'react';

import { PanelScreen } from '@/components/layout/PanelScreen';
import { StatRow } from '@/components/layout/StatTile';
import { useLedger } from '@/data/ledger';

import { AvatarButton } from './sections/AvatarButton';
import { BudgetWarnings } from './sections/BudgetWarnings';
import { FirstExpensePrompt } from './sections/FirstExpensePrompt';
import { Greeting } from './sections/Greeting';
import { HealthScoreTile } from './sections/HealthScoreTile';
import { LatestExpenses } from './sections/LatestExpenses';
import { Shortcuts } from './sections/Shortcuts';
import { SpentThisMonthTile } from './sections/SpentThisMonthTile';
import { SpentTodayTile } from './sections/SpentTodayTile';

/** The daily briefing. It renders during start-up, so a section must accept a partial ledger. */
export function HomeScreen(): ReactNode {
  const ledger = useLedger();
  return (
    <PanelScreen
      title={<Greeting />}
      actions={<AvatarButton />}
      panel={
        <>
          <SpentThisMonthTile />
          <StatRow>
            <SpentTodayTile />
            <HealthScoreTile />
          </StatRow>
        </>
      }
    >
      <Shortcuts />
      {!hasAnyExpense(ledger) && <FirstExpensePrompt />}
      <BudgetWarnings />
      <LatestExpenses />
    </PanelScreen>
  );
}
