export { deviceId } from './device-id';
