export type NoticeKind = 'focus' | 'reminder';

export interface Notice {
  /** Unique within its kind. */
  key: string;
  at: number;
  title: string;
  body: string;
  /** The book that a tap opens. */
  bookId: string | null;
}

/** `late` is Android's: notifications are allowed, but exact alarms are not. */
export type NoticeAccess = 'granted' | 'late' | 'unasked' | 'denied';

export interface Notifications {
  /** False in a browser, where they come only while the app is open. */
  readonly comeWhileClosed: boolean;
  access(): Promise<NoticeAccess>;
  /** Shows the system's question, if it is still open. */
  ask(): Promise<void>;
  /** Takes the reader to where a refusal can be undone. Null in a browser, which has no such call. */
  readonly openSettings: (() => Promise<void>) | null;
  /** Makes these the only pending ones of their kind. `channelName` names the kind in Android's settings. */
  replace(kind: NoticeKind, channelName: string, notices: Notice[]): Promise<void>;
  /** Reports the book of a tapped one, also of the one that launched the app. Returns the way to stop. */
  onTap(open: (bookId: string) => void): () => void;
}
