import type { BackupProblem } from '@tracker/core/backup/backup-error';

const count = (n: number, one: string, many: string) => `${n} ${n === 1 ? one : many}`;

export const backup = {
  title: 'Your data',
  holds: (meals: number, drinks: number) =>
    `${count(meals, 'meal', 'meals')} and ${count(drinks, 'drink', 'drinks')}`,
  nothingYet: 'Nothing logged yet',
  onlyHere: 'Your diary is on this device only. Keep a backup somewhere else.',
  mayBeCleared: 'This browser may clear the diary when space runs low. Install the app or keep a backup.',

  saveSection: 'Save a copy',
  fullBackup: 'Full backup',
  fullBackupDetail: 'Everything, with photos (zip)',
  exportJson: 'Export data',
  exportJsonDetail: 'Everything but photos (JSON)',
  exportCsv: 'Export for a spreadsheet',
  exportCsvDetail: 'One row per food or drink (CSV)',

  bringSection: 'Bring data in',
  restoreFile: 'Restore from a backup',
  restoreFileDetail: 'Adds only what is missing',
  importApp: 'Import from another app',
  importAppDetail: 'MyFitnessPal, Lose It and more',

  snapshotsSection: 'Automatic snapshots',
  snapshotsDetail: 'One is kept on this device for each of the last five days you used the app.',
  beforeUpdate: 'Before an update',

  working: { saving: 'Preparing the file', checking: 'Checking the backup', restoring: 'Restoring' },

  previewTitle: 'Restore this backup?',
  madeOn: (date: string) => `Made on ${date}.`,
  willAdd: 'These will be added or brought up to date. Nothing is deleted.',
  counts: {
    meals: 'Meals',
    drinks: 'Drinks',
    dishes: 'Dishes',
    photos: 'Photos',
    others: 'Foods, weights and targets',
  },
  lostPhotos: (n: number) =>
    `${count(n, 'photo is', 'photos are')} not in this backup, or damaged. The meals still come back.`,
  restore: 'Restore',
  restored: 'Backup restored',
  nothingNewTitle: 'Nothing to restore',
  nothingNew: 'Everything in this backup is already in your diary.',

  refusedTitle: 'This file cannot be restored',
  unchanged: 'Your diary has not been changed.',
  problems: {
    empty: () => 'The file is empty.',
    'cut-off': () => 'The file is cut off or damaged. Try copying it again.',
    'not-a-backup': () => 'This is not a backup from this app. For another app’s file, use Import.',
    'not-utf8': () =>
      'This is not a backup from this app, or it was saved again in another encoding than UTF-8.',
    'too-large': () => 'The diary in this file is over 200 MB, far more than any real one.',
    newer: () => 'The backup is from a newer version of the app. Update the app first.',
    'no-records': () => 'The backup holds no entries.',
    invalid: (place: string) => `The backup has a missing or impossible value at ${place}.`,
    'damaged-zip': () => 'The zip file is cut off or damaged. Try copying it again.',
  } satisfies Record<BackupProblem, (place: string) => string>,

  deleteAll: 'Delete all data',
  deleteTitle: 'Delete all data?',
  deleteMessage:
    'Every meal, drink, dish, photo, snapshot, reminder and setting is removed from this device. This cannot be undone.',
  deleteConfirm: 'Delete all',
  deleted: 'All data deleted',

  gate: {
    otherTabTitle: 'Open in another tab',
    otherTab: 'Your diary can be open in one tab at a time.',
    useHere: 'Use it here',
    insecureTitle: 'This address is not secure',
    insecure:
      'A browser can keep the diary only at an https address, or on the computer that runs the server.',
    newerTitle: 'Update the app',
    newer: 'Your diary was saved by a newer version of the app. It has not been changed.',
    fullTitle: 'Storage is full',
    full: 'Free some space on this device, then try again. Your diary has not been changed.',
    failedTitle: 'Your diary could not be opened',
    damagedTitle: 'Your diary needs repair',
    missingTitle: 'Your diary’s file is missing',
    looking: 'Looking for what can be recovered',
    recoverable: (holds: string) => `${holds} can be recovered. The old file and your photos are kept.`,
    fromSnapshot: (date: string) => `Gaps are filled from the snapshot of ${date}.`,
    nothingRecoverable:
      'No entries can be read, and there is no snapshot. The old file and your photos are kept.',
    recover: 'Recover my diary',
    startEmpty: 'Start with an empty diary',
  },
};
