import * as yup from 'yup';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_LENGTH = 10;
const MAX_EMAIL_LENGTH = 254;

/** Casts to the form in which emails are stored and compared. */
export const emailSchema = yup
  .string()
  .trim()
  .lowercase()
  .required('Enter your email')
  .max(MAX_EMAIL_LENGTH, `Must be at most ${MAX_EMAIL_LENGTH} characters`)
  .email('Enter a valid email address');

export const currentPasswordSchema = yup
  .string()
  .required('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Must be at most ${MAX_PASSWORD_LENGTH} characters`);

export const newPasswordSchema = currentPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Must be at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const resetCodeSchema = yup
  .string()
  .transform((value: string) => value.replace(/[\s-]/g, '').toUpperCase())
  .required('Enter the code from the email')
  .length(RESET_CODE_LENGTH, `The code has ${RESET_CODE_LENGTH} characters`);
