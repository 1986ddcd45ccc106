import { findSetting, saveSetting } from './settingRepository';

// Children come before their parents. Answers and chunks go by cascade.
const ACCOUNT_TABLES = [
  'sync_jobs',
  'media_files',
  'plants',
  'interviews',
  'forms',
  'projects',
];

export const findAccount = executor => findSetting(executor, 'account');

export const saveAccount = (executor, account) =>
  saveSetting(executor, 'account', account);

/** Deletes all but the phone's own settings, and returns the ids of the media. */
export const deleteAccountData = async executor => {
  const mediaRows = await executor.execute('SELECT id FROM media_files');
  for (const table of ACCOUNT_TABLES) {
    await executor.execute(`DELETE FROM ${table}`);
  }
  await executor.execute(
    "DELETE FROM settings WHERE name NOT IN ('preferences', 'serverUrl')",
  );
  return mediaRows.map(row => row.id);
};
