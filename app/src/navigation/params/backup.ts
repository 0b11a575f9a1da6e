/** `ask: 'delete'` opens the screen with the Delete all question showing. */
export type BackupParams = { Backup: { ask?: 'delete' } | undefined };
