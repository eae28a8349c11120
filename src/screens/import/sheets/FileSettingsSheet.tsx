import type { ImportChoices, ImportDraft } from '@waypurse/domain/imports/draft';
import type { ReactNode } from 'react';

import { listCurrencyOptions } from '@/components/fields/CurrencyField';
import { openOptionSheet } from '@/components/overlays/OptionSheet';
import { openSheet } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { RowGroup } from '@/components/rows/RowGroup';
import { SettingsRow } from '@/components/rows/SettingsRow';

import { CONVENTION_LABELS, CONVENTION_QUESTIONS, listConventionOptions } from '../labels';
import { ColumnsSheet } from './ColumnsSheet';
import { RateSheet } from './RateSheet';

const CONVENTION_ROWS = [
  { topic: 'dateOrder', title: 'Dates', icon: 'calendar' },
  { topic: 'signConvention', title: 'Signs', icon: 'plus-minus-variant' },
  { topic: 'decimalMark', title: 'Decimals', icon: 'decimal' },
] as const;

interface FileSettingsSheetProps {
  draft: ImportDraft;
  onChange(choices: Partial<ImportChoices>): void;
  onChangeAccount(): void;
}

/** Everything that was inferred, remembered or answered about the file, each open to correction. */
export function FileSettingsSheet({
  draft,
  onChange,
  onChangeAccount,
}: FileSettingsSheetProps): ReactNode {
  const { close } = useSheet();
  const { statement, choices, currency, plan } = draft;
  const { rates } = choices;

  function applyChange(change: Partial<ImportChoices>): void {
    close();
    onChange(change);
  }

  function changeAccount(): void {
    close();
    onChangeAccount();
  }

  return (
    <Sheet title="How this file is read">
      <RowGroup>
        <SettingsRow
          icon="bank"
          title="Account"
          subtitle={choices.accountName}
          onPress={changeAccount}
        />
        <SettingsRow
          icon="table-column"
          title="Columns"
          subtitle="What each one holds"
          onPress={() => openSheet(ColumnsSheet, { statement, onChange: applyChange })}
        />
        {CONVENTION_ROWS.map(({ topic, ...row }) => {
          const value = statement.conventions[topic];
          const options = listConventionOptions(statement, topic);
          if (value === undefined || options.length < 2) return null;
          return (
            <SettingsRow
              key={topic}
              {...row}
              subtitle={CONVENTION_LABELS[value]}
              onPress={() =>
                openOptionSheet({
                  title: CONVENTION_QUESTIONS[topic],
                  options,
                  value,
                  onSelect: (answer) => applyChange({ [topic]: answer }),
                })
              }
            />
          );
        })}
        {currency !== null && statement.rows.some((row) => row.currency === null) && (
          <SettingsRow
            icon="cash"
            title="Currency"
            subtitle={currency}
            onPress={() =>
              openOptionSheet({
                title: 'Currency',
                options: listCurrencyOptions(currency),
                value: currency,
                onSelect: (code) => applyChange({ currency: code }),
              })
            }
          />
        )}
        {[...(plan?.foreignRowCounts.keys() ?? [])].map((code) => (
          <SettingsRow
            key={code}
            icon="swap-horizontal"
            title={`Rate for ${code}`}
            subtitle={rates?.[code] ?? 'Not set'}
            onPress={() => openSheet(RateSheet, { currency: code, rates, onChange: applyChange })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
