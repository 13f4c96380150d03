export interface SurfacePage {
  uri: string;
  /** The one folder that the page may read, where the system can restrict that. */
  readable?: string;
}

/** Android's WebView reads the surface straight from the app's assets. */
export const surfacePage = async (): Promise<SurfacePage> => ({
  uri: 'file:///android_asset/surface/index.html',
});
