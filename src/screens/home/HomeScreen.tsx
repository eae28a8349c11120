import type { ReactNode } from 'react';

import { PanelScreen } from '@/components/layout/PanelScreen';
import { StatRow } from '@/components/layout/StatTile';
import { CopyLimitsOffer } from '@/screens/budgets/CopyLimitsOffer';
import { LeftToSpend } from '@/screens/incomes/LeftToSpend';
import { NotificationBanner } from '@/screens/notifications/NotificationBanner';
import { GettingStarted } from '@/screens/welcome/GettingStarted';

import { AvatarButton } from './sections/AvatarButton';
import { Briefing } from './sections/Briefing';
import { Greeting } from './sections/Greeting';
import { HealthScoreTile } from './sections/HealthScoreTile';
import { LatestExpenses } from './sections/LatestExpenses';
import { Shortcuts } from './sections/Shortcuts';
import { SpentThisMonthTile } from './sections/SpentThisMonthTile';
import { SpentTodayTile } from './sections/SpentTodayTile';

/** The daily briefing. It renders during start-up, so a section must accept a partial ledger. */
export function HomeScreen(): ReactNode {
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
      <GettingStarted />
      <LeftToSpend />
      <CopyLimitsOffer />
      <Briefing />
      <NotificationBanner />
      <LatestExpenses />
    </PanelScreen>
  );
}
