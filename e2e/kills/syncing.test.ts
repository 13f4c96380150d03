import { withDevices } from '../support/devices';
import { survivesKills } from './rounds';

survivesKills(withDevices(), 'syncing', 12);
