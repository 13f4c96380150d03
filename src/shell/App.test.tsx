import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openPhoneStore } from '@testing/phone/app';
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
  await (await openPhoneStore()).db.schema.dropTable('finish').execute();
  await launchApp({ url: 'readingfocus://stats' });
  await fireEvent.press(await screen.findByRole('button', { name: 'Back to the Library' }));
  expect(await screen.findByRole('button', { name: 'Import a file' })).toBeOnTheScreen();
});
