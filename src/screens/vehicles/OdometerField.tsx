import type { Day } from '@waypurse/domain/calendar/day';
import type { Vehicle } from '@waypurse/domain/records/schema';
import { formatInteger } from '@waypurse/domain/text/text';
import { describeUnlikelyJump, listReadings } from '@waypurse/domain/vehicles/readings';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { type InputFieldProps, TypedField } from '@/components/fields/TypedField';
import { integerCodec } from '@/components/forms/codecs';
import { useFieldState, useFormContext } from '@/components/forms/FormContext';
import type { TextCodec } from '@/components/forms/useTypedField';
import { Text } from '@/components/Text';
import { useLedger } from '@/data/ledger';

interface OdometerFieldProps extends Omit<InputFieldProps, 'name' | 'label'> {
  vehicle: Vehicle;
  /** The day of the reading. */
  date: Day;
}

/** The form's `reading`. An unlikely jump blocks the submit until the user confirms it. */
export function OdometerField({ vehicle, date, ...field }: OdometerFieldProps): ReactNode {
  const ledger = useLedger();
  const { value, error } = useFieldState<number | null>('reading');
  const { initialValues } = useFormContext<{ reading: number | null }>();
  const [confirmedReading, setConfirmedReading] = useState(initialValues.reading);
  const [latest] = listReadings(ledger, vehicle.id);

  function getJumpQuestion(reading: number | null): string | null {
    if (reading === null || reading === confirmedReading) return null;
    return describeUnlikelyJump(ledger, vehicle, date, reading);
  }

  const codec: TextCodec<number | null> = {
    format: integerCodec.format,
    parse(text) {
      const parsed = integerCodec.parse(text);
      return { value: parsed.value, error: getJumpQuestion(parsed.value) ?? parsed.error };
    },
  };

  // Inside the input, where the keyboard cannot cover it.
  const confirmButton = (
    <Button variant="text" label="It’s right" onPress={() => setConfirmedReading(value)} />
  );
  const unitLabel = <Text color="secondaryText">{vehicle.odometerUnit}</Text>;

  return (
    <TypedField
      name="reading"
      label="Odometer"
      codec={codec}
      inputMode="numeric"
      placeholder={latest && `Last: ${formatInteger(latest.reading)}`}
      trailing={error === getJumpQuestion(value) ? confirmButton : unitLabel}
      {...field}
    />
  );
}
