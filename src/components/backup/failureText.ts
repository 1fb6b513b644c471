import { BackupError, type BackupErrorReason } from '@/domain/backup';
import { formatFileSize } from '@/domain/text';
import { InsufficientSpaceError } from '@/services/backup/staging';

interface FailureText {
  title: string;
  message: string;
}

const UNCHANGED = 'Your records have not changed.';

const FILE_FAILURES: Partial<Record<BackupErrorReason, FailureText>> = {
  invalid: {
    title: 'Not a valid backup',
    message: `This file is damaged, incomplete or not from Tankside. ${UNCHANGED}`,
  },
  tooLarge: {
    title: 'Not a valid backup',
    message: `This file holds more than a Tankside backup can. ${UNCHANGED}`,
  },
  newerFormat: {
    title: 'Update Tankside first',
    message: `A newer version of the app made this backup. Update the app, then try again. ${UNCHANGED}`,
  },
};

function describeGeneralFailure(title: string, error: unknown): FailureText {
  if (error instanceof InsufficientSpaceError) {
    return {
      title: 'Not enough space',
      message: `Free up ${formatFileSize(error.missingBytes)} on this device, then try again. ${UNCHANGED}`,
    };
  }
  return { title, message: `Check that this device has free space, then try again. ${UNCHANGED}` };
}

export function describeBackupFailure(error: unknown): FailureText {
  const title = 'Could not make the backup';
  if (error instanceof BackupError && error.reason === 'tooLarge') {
    return { title, message: `There are more records than one backup can hold. ${UNCHANGED}` };
  }
  return describeGeneralFailure(title, error);
}

export function describeRestoreFailure(error: unknown): FailureText {
  const fileFailure = error instanceof BackupError ? FILE_FAILURES[error.reason] : undefined;
  return fileFailure ?? describeGeneralFailure('Could not restore', error);
}
