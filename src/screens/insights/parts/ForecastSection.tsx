import { useNavigation } from '@react-navigation/native';
import { FORECAST_DAY_COUNT, getForecast } from '@waypurse/domain/insights/forecast';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { CardRow } from '@/components/rows/CardRow';
import { ExpandableRows } from '@/components/rows/ExpandableRows';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import { CostDueRow } from '@/screens/reminders/CostDueRow';

import { MerchantRow } from './MerchantRow';

export function ForecastSection(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const forecast = getForecast(ledger, today);
  return (
    <Stack gap="lg">
      <Section title="Forecast">
        <HeadlineTile
          label={`Next ${FORECAST_DAY_COUNT} days`}
          value={formatMoney(forecast.totalMinor, user)}
          caption="Reminders with an amount, plus merchants you paid in each of the last three months."
        />
        {forecast.overdueMinor > 0 && (
          <CardRow
            title="Already overdue"
            subtitle="Not in the forecast"
            leading={<IconTile icon="alert-circle" tone="negative" />}
            trailing={<Money amountMinor={forecast.overdueMinor} color="negative" />}
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
      </Section>
      {forecast.scheduled.length > 0 && (
        <Section
          variant="label"
          title="From reminders"
          action={<Money variant="strongCaption" amountMinor={forecast.scheduledMinor} />}
        >
          <ExpandableRows
            noun="reminders"
            items={forecast.scheduled}
            renderItem={(cost) => <CostDueRow key={cost.reminder.id + cost.day} cost={cost} />}
          />
        </Section>
      )}
      {forecast.recurring.length > 0 && (
        <Section
          variant="label"
          title="Regular merchants"
          action={<Money variant="strongCaption" amountMinor={forecast.recurringMinor} />}
        >
          <ExpandableRows
            noun="regular merchants"
            items={forecast.recurring}
            renderItem={(cost) => (
              <MerchantRow key={cost.merchant.key} subtitle="Monthly average" {...cost} />
            )}
          />
        </Section>
      )}
    </Stack>
  );
}
