import { type FormikConfig, type FormikErrors, getIn, setIn, useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { describeFailure } from '../feedback/failure';
import { useDelayedFlag } from '../useDelayedFlag';
import type { Form, TypedText } from './FormContext';

/** A local save ends sooner, and so is not delayed by re-rendering every field. */
const SPINNER_DELAY_MS = 150;

interface FormOptions<Values> extends Pick<FormikConfig<Values>, 'validationSchema'> {
  /** Read once. Values have their stored types: an amount is an integer, and blank is null. */
  initialValues: Values;
  /** A `RecordError` or API error that it throws is shown beside the fields that it names. */
  onSubmit(values: Values): Promise<unknown>;
}

/** Formik reports a path's error as a nested object, so only a string is a field's own error. */
function getMessage(errors: object, name: string): string | undefined {
  const error: unknown = getIn(errors, name);
  return typeof error === 'string' ? error : undefined;
}

function omitPath(typedTexts: Form['typedTexts'], path: string): Form['typedTexts'] {
  return Object.fromEntries(
    Object.entries(typedTexts).filter(([name]) => name !== path && !name.startsWith(`${path}.`)),
  );
}

/** A Formik form. Pass it to `FormSheet`, or to `FormContext` for a form on a screen. */
export function useForm<Values extends object>(options: FormOptions<Values>): Form<Values> {
  const [initialValues] = useState(options.initialValues);
  const [typedTexts, setTypedTexts] = useState<Form['typedTexts']>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [activeField, setActiveField] = useState<string | null>(null);
  const [firstInvalidField, setFirstInvalidField] = useState<Form['firstInvalidField']>(null);
  const fieldNamesRef = useRef(new Set<string>());
  // State would be too late: both taps of a double tap can arrive before the next render.
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    ...options,
    initialValues,
    onSubmit: (values) => options.onSubmit(values).then(() => true),
    validateOnChange: false,
    validateOnBlur: false,
    validate: () =>
      [...fieldNamesRef.current].reduce<FormikErrors<Values>>((errors, name) => {
        const error = typedTexts[name]?.error;
        return error ? setIn(errors, name, error) : errors;
      }, {}),
  });
  const { errors, setFieldError, setFieldValue, submitForm, validateForm } = formik;
  const isSubmitting = useDelayedFlag(formik.isSubmitting, SPINNER_DELAY_MS);

  useEffect(() => {
    // Android's Back hides the keyboard without blurring the input.
    const subscription = Keyboard.addListener('keyboardDidHide', () => setActiveField(null));
    return () => subscription.remove();
  }, []);

  function setValue(name: string, value: unknown): void {
    void setFieldValue(name, value);
    setFieldError(name, undefined);
    setTypedTexts((current) => omitPath(current, name));
  }

  function setTypedText(name: string, typedText: TypedText): void {
    setValue(name, typedText.value);
    setTypedTexts((current) => ({ ...current, [name]: typedText }));
  }

  function registerField(name: string): () => void {
    fieldNamesRef.current.add(name);
    return () => fieldNamesRef.current.delete(name);
  }

  function revealFirstError(getError: (name: string) => string | undefined): void {
    const name = [...fieldNamesRef.current].find(getError);
    setFirstInvalidField(name === undefined ? null : { name });
  }

  function showFailure(error: unknown): void {
    const { message, fields = {} } = describeFailure(error);
    const names = Object.keys(fields);
    for (const name of names) setFieldError(name, fields[name]);
    revealFirstError((name) => fields[name]);
    if (names.length > 0 && names.every((name) => fieldNamesRef.current.has(name))) return;
    setFailure(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function validateAndSubmit(): Promise<boolean> {
    // Formik resolves with the result of `onSubmit`, or with undefined if the form is invalid.
    if (await submitForm()) return true;
    const validationErrors = await validateForm();
    revealFirstError((name) => getMessage(validationErrors, name));
    return false;
  }

  async function submit(): Promise<boolean> {
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    setFailure(null);
    const isSaved = await validateAndSubmit().catch(showFailure);
    isSubmittingRef.current = false;
    return isSaved === true;
  }

  return {
    values: formik.values,
    initialValues,
    typedTexts,
    failure,
    activeField,
    firstInvalidField,
    isDirty: formik.dirty || Object.values(typedTexts).some((typedText) => typedText.error),
    isSubmitting,
    getError: (name) => getMessage(errors, name),
    setError: setFieldError,
    setValue,
    setValues: (values) => Object.entries(values).forEach(([name, value]) => setValue(name, value)),
    setTypedText,
    setActiveField,
    registerField,
    submit,
  };
}
