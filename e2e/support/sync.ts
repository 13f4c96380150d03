import { ACCOUNT } from '@testing/webdav-servers';
import { button } from './app';

export async function inSettings(page, act) {
  await page.getByTestId('tab-library').click();
  await button(page, 'Settings').click();
  const result = await act();
  await button(page, 'Back').click();
  return result;
}

export const status = (page, text) => page.getByTestId('sync-status').filter({ hasText: text }).waitFor();

export const syncNow = (page) =>
  inSettings(page, async () => {
    await button(page, 'Sync now').click();
    await status(page, 'Up to date');
  });

export async function connect(page, url, password = ACCOUNT.password) {
  await button(page, 'WebDAV').click();
  await page.getByLabel('Server address').fill(url);
  await page.getByLabel('User name').fill(ACCOUNT.user);
  await page.getByLabel('Password').fill(password);
  await button(page, 'Connect').click();
}

export const join = (page, url) =>
  inSettings(page, () => connect(page, url).then(() => status(page, 'Up to date')));

/** In Settings. Gives the path of the zip. */
export async function exportBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export a backup').click(),
  ]);
  return download.path();
}

export async function restoreBackup(page, path) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Restore from a backup').click(),
  ]);
  await chooser.setFiles(path);
}
