import { expect } from '@playwright/test';

import { openTab } from './navigation';

const ITEM_TABLES = [
  'interviews',
  'answers',
  'plants',
  'media_files',
  'media_chunks',
  'sync_jobs',
];

/** Leaves airplane mode on the To send tab, and waits until its list is empty. */
export const reconnectAndSend = async ({ page, phone, t }) => {
  await openTab(page, t('tabs.ToSend'));
  await expect(page.getByText(t('toSend.offline'))).toBeVisible();
  await phone.setDevice({ isAirplaneMode: false });
  await expect(page.getByText(t('toSend.emptyTitle'))).toBeVisible();
};

export const expectNoItemsOnPhone = async phone => {
  for (const table of ITEM_TABLES) {
    expect(await phone.query(`SELECT * FROM ${table}`), table).toEqual([]);
  }
  const listMediaFiles = async () =>
    (await phone.readFiles()).filter(({ area }) =>
      ['files', 'cache'].includes(area),
    );
  await expect.poll(listMediaFiles).toHaveLength(0);
};
