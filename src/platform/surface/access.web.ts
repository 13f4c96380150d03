/** The surface has the app's origin, and so can read its blob URLs. */
export const withSurfaceAccess = <Result>(
  url: string,
  read: (url: string) => Promise<Result>,
): Promise<Result> => read(url);
