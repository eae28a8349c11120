import { listContributions, signContribution } from '@waypurse/domain/goals/contributions';
import { getSavedAmount } from '@waypurse/domain/goals/saved';
import { formatMoney } from '@waypurse/domain/money/format';
import { type ReactNode, useState } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { RecentDayField } from '@/components/fields/RecentDayField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { joinFacts } from '@/components/joinFacts';
import { KeypadAmountField } from '@/components/keypad/KeypadAmountField';
import { useKeypad } from '@/components/keypad/useKeypad';
import { useToday } from '@/data/clock';
import { useLedger, useRow, useUser } from '@/data/ledger';

const DIRECTION_OPTIONS = [
  { value: false, label: 'Contribution' },
  { value: true, label: 'Withdrawal' },
];

interface ContributionEditorProps extends EditorProps<'contributions'> {
  startsAsWithdrawal?: boolean;
}

/** `initial` is a whole contribution, or the `goalId` of a new one. */
export function ContributionEditor(props: ContributionEditorProps): ReactNode {
  const { initial, startsAsWithdrawal } = props;
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const goal = useRow('savings-goals', initial?.goalId);
  // Mirrors the form's value, because `noun` is needed before the form exists.
  const [isWithdrawal, setIsWithdrawal] = useState(
    startsAsWithdrawal ?? (initial?.amountMinor ?? 0) < 0,
  );

  const { form, sheetProps } = useRecordEditor('contributions', props, {
    noun: isWithdrawal ? 'withdrawal' : 'contribution',
    getName: ({ amountMinor }) =>
      joinFacts(goal?.name, amountMinor !== null && formatMoney(Math.abs(amountMinor), user)),
    defaults: { date: today },
    getExtraValues: ({ amountMinor }) => ({
      isWithdrawal,
      amountMinor: amountMinor && Math.abs(amountMinor),
    }),
    toRow: ({ amountMinor }) => ({
      amountMinor: amountMinor && signContribution(amountMinor, isWithdrawal),
    }),
  });
  const keypad = useKeypad(form, user);
  const savedMinor = goal ? getSavedAmount(goal, listContributions(ledger, goal.id)) : 0;
  const subtitle = joinFacts(goal?.name, `${formatMoney(savedMinor, user)} saved`);

  function changeDirection(nextIsWithdrawal: boolean): void {
    setIsWithdrawal(nextIsWithdrawal);
    form.setError('amountMinor', undefined);
  }

  return (
    <FormSheet {...sheetProps} subtitle={subtitle} {...keypad.sheetProps}>
      <ChoiceField
        name="isWithdrawal"
        label="Kind"
        isLabelHidden
        variant="segments"
        options={DIRECTION_OPTIONS}
        onChange={changeDirection}
      />
      <KeypadAmountField name="amountMinor" label="Amount" unit={user} />
      <RecentDayField name="date" label="Date" isLabelHidden />
    </FormSheet>
  );
}
