import { getCarriedAmounts } from '@waypurse/domain/budgets/rollover';
import { formatMonth } from '@waypurse/domain/calendar/format';
import type { Month } from '@waypurse/domain/calendar/month';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { SwitchField } from '@/components/fields/SwitchField';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

interface RolloverFieldProps {
  categoryId: string;
  month: Month;
}

/** The form's `rollover` switch, with what it does to the category's limit in `month`. */
export function RolloverField({ categoryId, month }: RolloverFieldProps): ReactNode {
  const user = useUser();
  const monthName = formatMonth(month, useToday());
  const carriedMinor = getCarriedAmounts(useLedger(), month, [categoryId]).get(categoryId) ?? 0;
  const amount = formatMoney(Math.abs(carriedMinor), user);
  const effect = carriedMinor > 0 ? `add ${amount} to` : `take ${amount} from`;
  const rule = 'What is left or overspent carries into the next month.';
  return (
    <SwitchField
      name="rollover"
      label="Roll over"
      hint={carriedMinor === 0 ? rule : `${rule} Earlier months ${effect} ${monthName}.`}
    />
  );
}
