import { UserFacingError } from '../text/UserFacingError';

/** A file that cannot be read. `message` says what to do instead. */
export class StatementError extends UserFacingError {
  override name = 'StatementError';
}
