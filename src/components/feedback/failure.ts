import { RecordError } from '@waypurse/domain/records/validation';
import { UserFacingError } from '@waypurse/domain/text/UserFacingError';

import { describeRequestError, type RequestFailure } from '@/auth/describeRequestError';

import { showToast, type ToastContent } from './toast';

/** What to tell the user about a failed commit or request. */
export function describeFailure(error: unknown): RequestFailure {
  if (error instanceof UserFacingError) return { message: error.message };
  return error instanceof RecordError
    ? { message: Object.values(error.fieldErrors).join('. '), fields: error.fieldErrors }
    : describeRequestError(error);
}

/** Reports an action that has no form with a toast. Resolves with whether it succeeded. */
export async function reportOutcome(
  action: Promise<unknown>,
  successToast?: ToastContent,
): Promise<boolean> {
  try {
    await action;
  } catch (error) {
    const detail = describeFailure(error).message;
    showToast({ tone: 'negative', title: 'That didn’t work', detail });
    return false;
  }
  if (successToast) showToast(successToast);
  return true;
}
