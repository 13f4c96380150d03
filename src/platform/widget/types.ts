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
  url: string;
  light: WidgetColors;
  dark: WidgetColors;
}

/** Sets what the home-screen widget shows, from each given time on. */
export type ShowWidget = (timeline: { at: number; content: WidgetContent }[]) => void;
