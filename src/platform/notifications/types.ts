/** The end of a Focus, the call back to the book during one, the evening reminder, and a break. */
export type NoticeKind = 'focus' | 'away' | 'reminder' | 'break';

/** What a tap does: it opens a book, or starts a Focus, of the usual length unless one is given. */
export type TapAction = { bookId: string } | { startsFocus: true; minutes?: number };

export interface Notice {
  /** Unique within its kind. */
  key: string;
  at: number;
  title: string;
  body: string;
  /** Null only opens the app. */
  action: TapAction | null;
  /** It comes with no sound or vibration. */
  silent?: boolean;
}

export interface NoticeGroup {
  kind: NoticeKind;
  /** Names the kind in Android's settings. */
  channelName: string;
  notices: Notice[];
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
  /** Makes these the only pending ones of their kinds. All that go are cancelled first, since iOS has room for few. */
  replace(groups: NoticeGroup[]): Promise<void>;
  /** Takes away those of a kind that have already come. */
  dismiss(kind: NoticeKind): Promise<void>;
  /**
   * Begins to serve the running app. One that falls due while `isReading` is dropped, but for the end of a Focus.
   * `onTap` also hears of the one that launched the app. Returns the way to stop.
   */
  attach(app: { isReading(): boolean; onTap(action: TapAction): void }): () => void;
}
