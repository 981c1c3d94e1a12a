import { MAX_DEAL_COUNT, MAX_ENTRY_MEGABYTES } from '../../../domain/backup/backupFormat';
import { formatInteger } from '../../../domain/text';

export const backup = {
  title: 'Back up and restore',
  states: {
    noDeals: 'No deals to back up yet',
    neverBackedUp: 'No backup yet',
    current: 'No changes since your last backup',
  },
  changedCount: (count: number) =>
    count === 1
      ? '1 deal changed since your last backup'
      : `${formatInteger(count)} deals changed since your last backup`,
  lastBackup: (date: string) => `Last backup: ${date}`,
  onlyCopy: 'This phone has the only copy of your deals.',
  newPhone: 'New phone? Restore your backup to bring your deals here.',
  facts: {
    contents: {
      title: 'Everything in one file',
      message: 'Every deal with its photos, signatures and PDF, and your seller profile.',
    },
    storage: {
      title: 'Keep it off this phone',
      message: 'Save it to a cloud drive or a computer, so it survives a lost phone.',
    },
    merge: {
      title: 'Restoring is safe',
      message: 'It adds what is missing and keeps the newer version of each deal.',
    },
  },
  create: 'Back up now',
  creating: 'Creating your backup',
  createCanceled: 'Backup canceled',
  createFailed: "Couldn't create the backup. Free up some space and try again.",
  readyTitle: 'Your backup is ready',
  readyMessage:
    "It contains your buyers' personal details. Save it somewhere private, off this phone.",
  dealCount: 'Deals',
  fileSize: 'File size',
  unencryptedTitle: 'The file has no password',
  unencryptedMessage:
    'Anyone who has it can see the names, addresses, license numbers and signatures in it.',
  share: 'Save or send backup',
  shareAgain: 'Save or send again',
  shareFailed: "Couldn't share the backup. Try again.",
  sharedTitle: 'Check that it arrived',
  sharedMessage:
    "Signover can't see where the file went. Look for it where you saved it. If it isn't there, send it again.",
  restore: 'Restore from a backup',
  restoreHint: 'Choose a Signover backup file',
  checking: 'Checking the backup',
  previewTitle: 'Ready to restore',
  previewMessage: (date: string) => `This backup is from ${date}. No deal here will be deleted.`,
  nothingNewTitle: 'Nothing to restore',
  nothingNewMessage: (date: string) =>
    `This phone already has everything in the backup from ${date}.`,
  addedCount: 'New deals',
  updatedCount: 'Deals with a newer version',
  keptCount: 'Already on this phone',
  profileIncluded: 'Included',
  confirmRestore: 'Restore',
  restoring: 'Restoring your deals',
  restoreCanceled: 'Restore canceled. Nothing was changed.',
  restoreFailed: "Couldn't restore the backup. Nothing was changed. Try again.",
  openFailed: "Couldn't open that file. Download it to this phone and try again.",
  restoredTitle: 'Backup restored',
  restoredMessage: 'Your records are on this phone, with their photos, signatures and PDFs.',
  chooseAnotherFile: 'Choose another file',
  dataUntouched: 'Nothing on this phone was changed.',
  problems: {
    notBackup: {
      title: "This isn't a Signover backup",
      message: 'Look for a ZIP file whose name starts with “Signover-backup”.',
    },
    damaged: {
      title: 'This backup is damaged',
      message:
        'Part of the file is missing or was altered. Download or copy it again, or use another backup.',
    },
    newerVersion: {
      title: 'Update Signover first',
      message: 'A newer version of Signover made this backup. Update the app, then restore it.',
    },
    unsafePath: {
      title: "This file isn't safe to restore",
      message:
        "It was altered to put files where they don't belong. Use a backup exactly as Signover made it.",
    },
    tooLarge: {
      title: 'This backup is too large',
      message: `A backup holds up to ${formatInteger(MAX_DEAL_COUNT)} deals, and no file inside it can be over ${MAX_ENTRY_MEGABYTES} MB.`,
    },
    diskFull: {
      title: 'Not enough free space',
      message:
        'This phone needs room for a copy of the photos and PDFs. Free up some space and try again.',
    },
  },
};
