export { withSurfaceAccess } from './access';
export { bookSurface, createSurface, type Surface } from './surface';
export { SurfaceView } from './SurfaceView';
