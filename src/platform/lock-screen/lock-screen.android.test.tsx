import { Platform } from 'react-native';
import { system } from '@testing/phone/system';
import { lockScreen } from '.';

afterEach(() => jest.restoreAllMocks());

it.each([
  [25, false],
  [26, true],
])('pins the countdown on API level %i only if the system will take it away', async (level, ongoing) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  system.notificationAccess = 'granted';
  await lockScreen.show({
    title: 'Salt',
    lines: '',
    colors: {},
    plannedMinutes: 10,
    endsAt: Date.now() + 600_000,
  });
  expect([...system.ongoing.values()]).toMatchObject([{ android: { ongoing } }]);
});
