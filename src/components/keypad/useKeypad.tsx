import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { type ReactNode, useState } from 'react';

import type { Form } from '../forms/FormContext';
import { Keypad } from './Keypad';

interface KeypadState {
  setIsVisible(isVisible: boolean): void;
  /** Spread these onto a `FormSheet`. */
  sheetProps: { keypad: ReactNode; isSubmitDisabled: boolean };
}

/** The keypad of a form whose `KeypadAmountField` is `amountMinor`. Save is off while it is blank. */
export function useKeypad(
  form: Form<{ amountMinor: number | null }>,
  unit: MoneyUnit,
): KeypadState {
  const [isVisible, setIsVisible] = useState(true);
  return {
    setIsVisible,
    sheetProps: {
      keypad: isVisible && <Keypad name="amountMinor" unit={unit} />,
      isSubmitDisabled: form.values.amountMinor === null && !form.typedTexts.amountMinor?.error,
    },
  };
}
