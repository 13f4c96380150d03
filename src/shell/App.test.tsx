import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openPhoneStore } from '@testing/phone/app';
import { addBookToPhone, BOOK_LINK, findPage, standInSurface } from '@testing/phone/book';
import { device } from '@testing/phone/device';

it('follows the language of the device until another is chosen', async () => {
  device.languages = ['fr', 'de'];
  const app = await launchApp({ url: 'readingfocus://settings' });
  await screen.findByRole('heading', { name: 'Einstellungen' });
  await fireEvent.press(screen.getByRole('radio', { name: 'ქართული' }));
  await app.kill();

  await launchApp({ url: 'readingfocus://settings' });
  expect(await screen.findByRole('heading', { name: 'პარამეტრები' })).toBeOnTheScreen();
});

it('offers a way back to the Library when a screen crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await (await openPhoneStore()).db.schema.dropTable('focusSession').execute();
  await launchApp({ url: 'readingfocus://stats' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Back to the Library' }));
  expect(await screen.findByRole('button', { name: 'Import a file' })).toBeOnTheScreen();
});

it('opens the book again at its page when the system has killed the WebView', async () => {
  const surface = standInSurface();
  await addBookToPhone();
  await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await surface.readPage();

  for (const [death, page] of [
    ['onContentProcessDidTerminate', 2],
    ['onRenderProcessGone', 3],
  ]) {
    const revived = standInSurface();
    const open = jest.spyOn(device.surface, 'open');
    await act(async () => screen.getByTestId('webview').props[death]());
    await waitFor(() => expect(open.mock.lastCall?.[0].at.locator).toBe(String(page)));
    await revived.readPage();
  }
  expect(await findPage(4)).toBeOnTheScreen();
});
