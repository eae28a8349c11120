import type { Merchant } from '@waypurse/domain/merchants/merchants';
import { listUsualMerchants, suggestMerchants } from '@waypurse/domain/merchants/suggestions';
import { normalizeText } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { TextField } from '@/components/fields/TextField';
import { useFormContext } from '@/components/forms/FormContext';
import type { RowDraft } from '@/components/forms/rowDraft';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

interface MerchantFieldProps {
  /** Called when a known merchant is chosen, or its whole name is typed. */
  onRecognize(merchant: Merchant): void;
}

/** The merchant, with chips: the usual merchants at first, and matches while one is typed. */
export function MerchantField({ onRecognize }: MerchantFieldProps): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const { values, activeField, setValues, setActiveField } = useFormContext<RowDraft<'expenses'>>();
  const [usualMerchants] = useState(() => listUsualMerchants(ledger, today));
  const [matches, setMatches] = useState<Merchant[]>([]);
  // Falling back to the usual merchants also keeps the sheet's height steady.
  const suggestions = matches.length > 0 ? matches : usualMerchants;
  const selectedKey = normalizeText(values.merchant ?? '');

  function handleChangeText(text: string): void {
    const found = suggestMerchants(ledger, text);
    setMatches(found);
    if (found[0]?.key === normalizeText(text)) onRecognize(found[0]);
  }

  function selectMerchant(merchant: Merchant): void {
    setValues({ merchant: merchant.name });
    onRecognize(merchant);
    if (activeField !== 'merchant') return;
    Keyboard.dismiss();
    setActiveField(null);
  }

  return (
    <TextField
      name="merchant"
      label="Merchant"
      placeholder="Who did you pay?"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={handleChangeText}
      onSubmitEditing={() => setActiveField(null)}
    >
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((merchant) => (
            <Chip
              key={merchant.key}
              label={merchant.name}
              isSelected={merchant.key === selectedKey}
              onPress={() => selectMerchant(merchant)}
            />
          ))}
        </ChipRow>
      )}
    </TextField>
  );
}
