import { formatFileSize } from '../files/format';
import { UserFacingError } from '../text/UserFacingError';
import { MAX_BACKUP_BYTES } from './format';

const MESSAGES = {
  not_a_backup: 'This isn’t a Waypurse backup. Choose the zip file that “Create backup” made.',
  newer_version: 'A newer version of Waypurse made this backup. Update the app, then try again.',
  too_large: `This file is too large to be restored. The limit is ${formatFileSize(MAX_BACKUP_BYTES)}.`,
  damaged: 'This backup is damaged or has been edited. Use another copy of it.',
  account_not_empty: 'This account already has records. Restore the backup into a new account.',
};

/** A backup that cannot be restored. */
export class BackupError extends UserFacingError {
  constructor(readonly code: keyof typeof MESSAGES) {
    super(MESSAGES[code]);
    this.name = 'BackupError';
  }
}
