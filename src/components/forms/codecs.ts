/** Blank text is never a parse error. Whether a field may be blank is a rule of its table. */
import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { parseRate } from '@waypurse/domain/money/exchange';
import { formatPlainAmount } from '@waypurse/domain/money/format';
import { parseAmount } from '@waypurse/domain/money/parse';
import { trimToNull } from '@waypurse/domain/text/text';

import type { TextCodec } from './useTypedField';

const GROUPED_INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.\s'’]\d{3})+)$/;

export const trimmedTextCodec: TextCodec<string | null> = {
  format: (value) => value ?? '',
  parse: (text) => ({ value: trimToNull(text) }),
};

/** For credentials, whose schemas do their own trimming. Blank text stays an empty string. */
export const verbatimCodec: TextCodec<string> = {
  format: (value) => value,
  parse: (text) => ({ value: text }),
};

export const integerCodec: TextCodec<number | null> = {
  format: (value) => (value === null ? '' : String(value)),
  parse(text) {
    const trimmedText = text.trim();
    if (trimmedText === '') return { value: null };
    return GROUPED_INTEGER_PATTERN.test(trimmedText)
      ? { value: Number(trimmedText.replace(/\D/g, '')) }
      : { value: null, error: 'Enter a whole number' };
  },
};

export const rateCodec: TextCodec<string | null> = {
  format: (rate) => rate ?? '',
  parse(text) {
    if (text.trim() === '') return { value: null };
    const { rate = null, error } = parseRate(text);
    return { value: rate, error };
  },
};

/** `storedMinor` is the field's initial amount, which `parseAmount` accepts unchanged. */
export function createAmountCodec(
  unit: MoneyUnit,
  storedMinor?: number | null,
): TextCodec<number | null> {
  return {
    format: (value) => (value === null ? '' : formatPlainAmount(value, unit)),
    parse(text) {
      if (text.trim() === '') return { value: null };
      const { amountMinor = null, error } = parseAmount(text, unit, storedMinor);
      return { value: amountMinor, error };
    },
  };
}
