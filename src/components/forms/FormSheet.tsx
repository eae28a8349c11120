import type { ReactNode } from 'react';

import { useDevice } from '@/device/DeviceContext';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Banner } from '../feedback/Banner';
import { Inline } from '../layout/Stack';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { useSheet } from '../overlays/SheetContext';
import { useCloseRequest } from '../overlays/useCloseRequest';
import { type Form, FormContext } from './FormContext';

interface FormSheetProps extends Omit<SheetProps, 'footer' | 'hasUnsavedInput'> {
  form: Form;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Adds a Delete button after `headerAction`. */
  onDelete?(): void;
  /** Fixed beneath the buttons. */
  keypad?: ReactNode;
}

/** A sheet of fields with Cancel and Save. It closes once the form is saved. */
export function FormSheet({
  form,
  submitLabel = 'Save',
  isSubmitDisabled,
  headerAction,
  onDelete,
  keypad,
  ...sheet
}: FormSheetProps): ReactNode {
  const { haptics } = useDevice();
  const { close } = useSheet();
  const requestClose = useCloseRequest(form.isDirty);

  async function submit(): Promise<boolean> {
    const isSaved = await form.submit();
    if (isSaved) {
      haptics.play('success');
      close();
    }
    return isSaved;
  }

  const deleteButton = onDelete && (
    <IconButton
      icon="trash-can-outline"
      label="Delete"
      variant="plain"
      color="negative"
      onPress={onDelete}
    />
  );
  return (
    <FormContext value={{ ...form, submit }}>
      <Sheet
        {...sheet}
        hasUnsavedInput={form.isDirty}
        headerAction={
          <Inline gap="xs">
            {headerAction}
            {deleteButton}
          </Inline>
        }
        footer={
          <>
            {form.failure !== null && <Banner tone="negative" message={form.failure} />}
            <Inline gap="sm">
              <Button variant="secondary" label="Cancel" onPress={requestClose} />
              <Button
                fill
                label={submitLabel}
                isDisabled={isSubmitDisabled}
                isBusy={form.isSubmitting}
                onPress={submit}
              />
            </Inline>
            {keypad}
          </>
        }
      />
    </FormContext>
  );
}
