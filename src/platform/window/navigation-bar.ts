/** The home indicator of iOS adapts by itself. */
export function matchNavigationBar(_dark: boolean): void {}
