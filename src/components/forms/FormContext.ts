import { getIn } from 'formik';
import { createContext, use } from 'react';

/** What a text input shows, and what that text parses to. */
export interface TypedText<Value = unknown> {
  text: string;
  value: Value;
  /** Why the text cannot be parsed. It blocks submitting. */
  error?: string;
}

/** A form's state and commands, from `useForm`. A field name may be a path: `parts.0.amountMinor`. */
export interface Form<Values extends object = object> {
  values: Values;
  initialValues: Values;
  typedTexts: Readonly<Record<string, TypedText>>;
  /** The message of a failed submit that belongs to no visible field. */
  failure: string | null;
  /** The text field that is being typed in. */
  activeField: string | null;
  /** The first invalid field of the last submit. Each failed submit makes a new object. */
  firstInvalidField: { name: string } | null;
  isDirty: boolean;
  isSubmitting: boolean;
  getError(name: string): string | undefined;
  setError(name: string, message: string | undefined): void;
  setValue(name: string, value: unknown): void;
  /** A typed `setValue` for several fields. */
  setValues(values: Partial<Values>): void;
  setTypedText(name: string, typedText: TypedText): void;
  setActiveField(name: string | null): void;
  /** Declares that a field shows its own errors. Returns a function that unregisters it. */
  registerField(name: string): () => void;
  /** Resolves with whether the form was saved. It never rejects. */
  submit(): Promise<boolean>;
}

export const FormContext = createContext<Form | null>(null);

/** The enclosing form, for a part of an editor that reads or sets several values. */
export function useFormContext<Values extends object = object>(): Form<Values> {
  const form = use(FormContext);
  if (!form) throw new Error('useFormContext requires a FormContext provider');
  return form as Form<Values>;
}

export interface FieldState<Value> {
  value: Value;
  error: string | undefined;
  setValue(value: Value): void;
}

export function useFieldState<Value>(name: string): FieldState<Value> {
  const { values, getError, setValue } = useFormContext();
  return {
    value: getIn(values, name) as Value,
    error: getError(name),
    setValue: (value) => setValue(name, value),
  };
}
