import { toInstant } from '@waypurse/domain/calendar/instant';

import { ApiError } from '@/api/errors';
import { createAccountApi, createAuthApi, createSyncApi } from '@/api/httpBackend';
import { createHttpTransport, type Transport } from '@/api/transport';

import { buildSample } from './buildSample';
import { uploadSampleFiles } from './files';
import type { SampleBuilder } from './SampleBuilder';

export const SAMPLE_LOGIN = { email: 'sample@waypurse.test', password: 'sample-password' };

async function saveSampleRows(send: Transport, { rows }: SampleBuilder): Promise<void> {
  const action = rows.map(({ table, row }) => ({ op: 'create' as const, table, row }));
  const { results } = await createSyncApi(send).pushActions({ actions: [action] });
  const [result] = results;
  if (result && 'error' in result) {
    throw new Error(`The API refused the sample data: ${JSON.stringify(result.error)}`);
  }
}

/** Fills the account that `send` is authorized for with sample records and files. */
export async function saveSample(send: Transport): Promise<SampleBuilder> {
  const sample = buildSample(toInstant(Date.now()));
  await saveSampleRows(send, sample);
  await uploadSampleFiles(send, sample);
  return sample;
}

/** To get fresh sample data, delete the account in the app and start again. */
export async function createSampleAccountIfMissing(apiUrl: string): Promise<void> {
  const send = createHttpTransport(apiUrl);
  let accessToken: string;
  try {
    ({ accessToken } = await createAuthApi(send).signUp({ ...SAMPLE_LOGIN, currency: 'GBP' }));
  } catch (error) {
    // 409: the email is taken. 429: the database has had many sign-ups, and this one is its first.
    if (error instanceof ApiError && [409, 429].includes(error.status)) return;
    throw error;
  }

  const sendAuthorized: Transport = (request) =>
    send({ ...request, headers: { Authorization: `Bearer ${accessToken}` } });
  try {
    await saveSample(sendAuthorized);
  } catch (error) {
    // An empty account would make the next start skip the sample data.
    await createAccountApi(sendAuthorized).deleteAccount(SAMPLE_LOGIN.password);
    throw error;
  }
}
