import * as v from 'valibot';
import { QuoteSchema } from '@/domain/anchor';
import { AppearanceSchema } from '@/domain/appearance';
import { KeyPressSchema } from '@/domain/reading-keys';
import { PassageSchema } from './passage';
import { RefusedSchema, SourceSchema } from './importing';

/** An EPUB CFI, or for a PDF the page with any rectangles on it. Only the surface looks inside one. */
const Locator = v.string();

/** In CSS pixels from the top left corner of the surface. */
const RectSchema = v.object({ x: v.number(), y: v.number(), width: v.number(), height: v.number() });
export type Rect = v.InferOutput<typeof RectSchema>;

/** What is on screen. Pages count from 1. */
export const PlaceSchema = v.object({
  /** Opening the book here shows this screen's first words again. */
  locator: Locator,
  page: v.number(),
  lastPage: v.number(),
  /** The number that is printed on the first page shown, where the book has its own. */
  pageLabel: v.optional(v.nullable(v.string())),
  /** How many pages lie before the screen's first word and before its end, with the part of a page. */
  pagesBefore: v.number(),
  pagesThrough: v.number(),
  /** The screen's first words, by which it is found again in another edition. */
  quote: QuoteSchema,
  /** Whether the screen's first words are in the book's notes. Paging through those never finishes a book. */
  inNotes: v.boolean(),
  /** Null in a book without contents, and before its first entry. */
  chapter: v.nullable(v.object({ id: v.number(), title: v.string() })),
  /** The chapter's last page, or the book's where there is no chapter. */
  chapterEndPage: v.number(),
  /** How many pages lie before the chapter's first word and before its end, counted as `pagesBefore` is. */
  chapterSpan: v.optional(v.object({ from: v.number(), to: v.number() })),
  /** Screens after this one in the chapter. */
  screensLeft: v.number(),
  /** The last whole sentences on screen. Empty for a picture or a scan. */
  lastLines: v.string(),
  /** The ids of the bookmarks on this screen. */
  bookmarks: v.array(v.string()),
  /** Whether nothing follows this screen. */
  atEnd: v.boolean(),
  /** Whether the page is shown too small to read, and the text view would help. */
  smallText: v.optional(v.boolean()),
});
export type Place = v.InferOutput<typeof PlaceSchema>;

/** What the view can do as it is now. Screens ask this, and never which format a book has. */
const AbilitiesSchema = v.object({
  /** Its text is set in the reader's typeface, size and spacing. */
  reflows: v.boolean(),
  /** It follows `appearance.textView`. */
  hasTextView: v.boolean(),
  /** It follows `appearance.cropMargins` and `appearance.originalColours`. */
  adjustsPages: v.boolean(),
  zooms: v.boolean(),
  showsTwoPages: v.boolean(),
});
export type Abilities = v.InferOutput<typeof AbilitiesSchema>;

/** The contents are a flat list in reading order. An entry's id is its index. */
const ContentsEntrySchema = v.object({
  id: v.number(),
  title: v.string(),
  depth: v.number(),
  /** Null for a heading that leads nowhere. */
  page: v.nullable(v.number()),
});
export type ContentsEntry = v.InferOutput<typeof ContentsEntrySchema>;

const TargetSchema = v.union([
  /** With `flash`, the located words are marked for a moment. */
  v.object({ locator: Locator, flash: v.optional(v.boolean()) }),
  /** With `textStart`, the place where the book's text begins, and the page only if the book marks none. */
  v.object({ page: v.number(), textStart: v.optional(v.boolean()) }),
  v.object({ chapter: v.number() }),
]);
export type Target = v.InferOutput<typeof TargetSchema>;

const MarksSchema = v.object({
  highlights: v.array(
    v.object({ id: v.string(), locator: Locator, color: v.string(), hasNote: v.boolean() }),
  ),
  bookmarks: v.array(v.object({ id: v.string(), locator: Locator })),
});
export type Marks = v.InferOutput<typeof MarksSchema>;

/** The few words that the surface shows or speaks by itself, in the app's language. */
const LabelsSchema = v.object({
  close: v.string(),
  note: v.string(),
  goToNote: v.string(),
  enlarge: v.string(),
  pageNotDrawn: v.string(),
  pageEmpty: v.string(),
  figure: v.string(),
  page: v.string(),
});

const PresentationSchema = v.object({
  appearance: AppearanceSchema,
  /** The edges that the app covers with the chapter title, the footer and the device's safe areas. */
  insets: v.object({ top: v.number(), right: v.number(), bottom: v.number(), left: v.number() }),
  reducedMotion: v.boolean(),
  labels: v.optional(LabelsSchema),
});
export type Presentation = v.InferOutput<typeof PresentationSchema>;

const OpeningSchema = v.object({
  ...SourceSchema.entries,
  /** Names the page for screen readers. */
  title: v.string(),
  at: TargetSchema,
  presentation: PresentationSchema,
  marks: MarksSchema,
});
export type Opening = v.InferOutput<typeof OpeningSchema>;

const StepSchema = v.picklist(['forward', 'backward']);
export type Step = v.InferOutput<typeof StepSchema>;

const SentenceSchema = v.object({
  /** How many pages lie before its first word, with the part of a page. */
  pagesBefore: v.optional(v.number()),
  locator: Locator,
  text: v.string(),
  language: v.nullable(v.string()),
  /** The id of the contents entry that it stands under. */
  chapter: v.optional(v.nullable(v.number())),
});
export type Sentence = v.InferOutput<typeof SentenceSchema>;

const FindingsSchema = v.object({ hits: v.array(PassageSchema), total: v.number() });
export type Findings = v.InferOutput<typeof FindingsSchema>;

const nothing = v.null();

export const readingCalls = {
  /** Readies frames and fonts, so that the first book opens at once. */
  prepare: { input: PresentationSchema, output: nothing },
  /** Answers once the first screen is laid out. */
  open: {
    input: OpeningSchema,
    output: v.union([
      RefusedSchema,
      v.object({
        place: PlaceSchema,
        direction: v.picklist(['ltr', 'rtl']),
        /** The numbers that are printed on the pages, in order, where the book has its own. */
        pageLabels: v.nullish(v.array(v.string())),
      }),
    ]),
  },
  close: { input: nothing, output: nothing },
  contents: { input: nothing, output: v.array(ContentsEntrySchema) },
  /** Puts away the picture, note or table that is shown over the page. */
  closeDialog: { input: nothing, output: nothing },
  /** Whether the book's text begins after the screen in view. */
  beforeText: { input: nothing, output: v.boolean() },
  /** The last sentences before the screen's first word. */
  linesBefore: { input: nothing, output: v.string() },
  /** Answers with the new place, and sends no `moved`. */
  goTo: { input: TargetSchema, output: PlaceSchema },
  /** Acts as a tap at the edge does: it sends `moved`, or `reachedEnd`. */
  turn: { input: StepSchema, output: nothing },
  /** While true, the next turn forward only sends `turnSkipped`: the app has something over the page to put away. */
  skipNextTurn: { input: v.boolean(), output: nothing },
  /** A key for the page that was pressed while the app had the focus. */
  pressKey: { input: KeyPressSchema, output: nothing },
  zoom: { input: v.picklist(['in', 'out']), output: nothing },
  /** Keeps the same words on screen, and sends `moved` with the cause `layout`. */
  present: { input: PresentationSchema, output: nothing },
  /** Replaces all marks, and sends `moved` with the cause `layout` if the screen's bookmarks change. */
  mark: { input: MarksSchema, output: nothing },
  /** Marks some words for a moment, and moves nothing. */
  flash: { input: Locator, output: nothing },
  /** Finds the first `limit` hits, and counts them all. It ends the search before it, and sends `searching`. */
  search: {
    input: v.object({ query: v.string(), limit: v.number() }),
    output: FindingsSchema,
  },
  clearSelection: { input: nothing, output: nothing },
  /** For reading aloud: the next few sentences after one, or from the top of the screen. Empty at the end. */
  sentences: { input: v.object({ after: v.nullable(Locator) }), output: v.array(SentenceSchema) },
  /**
   * Marks the sentence being spoken, turning to it if need be. Null clears the mark. Once the reader has moved, no
   * sentence is followed until the mark has been cleared.
   */
  follow: { input: v.nullable(Locator), output: nothing },
  /** Gives the page the keyboard's focus. */
  focus: { input: nothing, output: nothing },
};

export const readingEvents = {
  /**
   * `forward` and `backward` are the reader's own movement: turning, scrolling, listening or a screen reader.
   * `link` is a jump inside the book. `layout` is no movement at all, and keeps the locator as it was.
   */
  moved: v.object({
    place: PlaceSchema,
    cause: v.picklist(['forward', 'backward', 'link', 'layout']),
    /** The page was turned for the voice that reads aloud. */
    spoken: v.optional(v.boolean()),
  }),
  /** Sent for each book that is opened, and again whenever they change. */
  abilitiesChanged: AbilitiesSchema,
  /** What a long search has found so far. `share` is how much of the book it has been through, from 0 to 1. */
  searching: v.object({ ...FindingsSchema.entries, query: v.string(), share: v.number() }),
  /** The reader tried to go on from the last screen. */
  reachedEnd: nothing,
  /** A turn, a scroll or a link led into a part of the book that could not be read. */
  partUnreadable: nothing,
  turnSkipped: nothing,
  centreTapped: nothing,
  /** A key for the app that was pressed while the surface had the focus. */
  keyPressed: KeyPressSchema,
  /** Null when the selection is gone. */
  selected: v.nullable(v.object({ passage: PassageSchema, rect: RectSchema })),
  highlightTapped: v.object({ id: v.string(), rect: RectSchema }),
  /** The reader pressed "Go to note" under a note. */
  noteFollowed: v.object({ locator: Locator }),
  /** An http, https or mailto link. */
  outsideLinkTapped: v.object({ url: v.string() }),
  /** A picture, note or table is shown over the page, or no longer. The app hides its title and footer meanwhile. */
  pictureShown: v.boolean(),
};
