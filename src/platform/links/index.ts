export { launchedByLink } from './launch';
export { LINK_PREFIX } from './prefix';
