import { withDevices } from '../support/devices';
import { survivesKills } from './rounds';

survivesKills(withDevices(), 'highlighting', 12);
