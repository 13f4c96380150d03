export async function launchedByLink(): Promise<boolean> {
  return location.pathname !== '/';
}
