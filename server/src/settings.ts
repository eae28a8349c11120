import { readFileSync } from 'node:fs';

import * as yup from 'yup';

import type { ServerSettings } from './startServer';

export interface Settings extends ServerSettings {
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
}

const REQUIRED = '${path} is required';
const INTEGER = yup.number().typeError('${path} must be an integer').integer();

const ENVIRONMENT_SCHEMA = yup
  .object({
    DATABASE_URL: yup
      .string()
      .required(REQUIRED)
      .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
    TOKEN_SECRET: yup.string().required(REQUIRED).min(32),
    FILE_KEY: yup
      .string()
      .required(REQUIRED)
      .matches(/^[0-9a-f]{64}$/i, '${path} must be 64 hexadecimal digits'),
    SMTP_URL: yup
      .string()
      .required(REQUIRED)
      .matches(/^smtps?:\/\//, '${path} must start with smtps:// or smtp://'),
    MAIL_FROM: yup.string().required(REQUIRED),
    TLS_CERT_FILE: yup.string(),
    TLS_KEY_FILE: yup.string(),
    TLS_PROXY_COUNT: INTEGER.min(0).default(0),
    HOST: yup.string().default('0.0.0.0'),
    PORT: INTEGER.min(0).max(65_535).default(4000),
    LOG_LEVEL: yup.string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .test(
    'certificate',
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    (values) => Boolean(values.TLS_CERT_FILE) === Boolean(values.TLS_KEY_FILE),
  )
  .test(
    'tls',
    'Set TLS_CERT_FILE and TLS_KEY_FILE, or set TLS_PROXY_COUNT if a proxy terminates TLS',
    (values) => Boolean(values.TLS_CERT_FILE) || values.TLS_PROXY_COUNT > 0,
  );

function validateEnvironment(
  environment: NodeJS.Dict<string>,
): yup.InferType<typeof ENVIRONMENT_SCHEMA> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  try {
    return ENVIRONMENT_SCHEMA.validateSync(Object.fromEntries(nonEmptyEntries), {
      abortEarly: false,
    });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    // No `cause`: a ValidationError holds every value, secrets included.
    throw new Error(['Invalid settings:', ...error.errors].join('\n  '));
  }
}

/** @throws an Error that lists every missing or invalid variable. */
export function readSettings(environment: NodeJS.Dict<string>): Settings {
  const values = validateEnvironment(environment);
  const { TLS_CERT_FILE: certPath, TLS_KEY_FILE: keyPath } = values;
  return {
    databaseUrl: values.DATABASE_URL,
    tokenSecret: values.TOKEN_SECRET,
    fileKey: Buffer.from(values.FILE_KEY, 'hex'),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    tls:
      certPath && keyPath
        ? { cert: readFileSync(certPath), key: readFileSync(keyPath) }
        : undefined,
    trustedProxyCount: values.TLS_PROXY_COUNT,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
  };
}
