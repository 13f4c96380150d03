interface WidgetColors {
  paper: string;
  ink: string;
  quiet: string;
  accent: string;
}

/** Every text is already translated. */
export interface WidgetContent {
  title: string;
  lines: string;
  /** Empty without a streak. */
  streak: string;
  /** What a tap does, as "Read 10 min". Empty if it only opens the app or the book. */
  action: string;
  url: string;
  light: WidgetColors;
  dark: WidgetColors;
}

/** Sets what the home-screen widget shows, from each given time on. */
export type ShowWidget = (timeline: { at: number; content: WidgetContent }[]) => void;
