/**
 * Whether the surface can't be relied on while the app is not in front. Android holds back every message to a WebView
 * until then (`FabricUIManager.onHostPause`), and on iOS a hidden page draws nothing.
 */
export const surfaceRestsInBackground: boolean = true;
