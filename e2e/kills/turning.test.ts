import { withDevices } from '../support/devices';
import { survivesKills } from './rounds';

survivesKills(withDevices(), 'turning', 13);
