import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlusFeature } from '@/logic/tier-limits';

export type RouteParams = {
  Shelf: undefined;
  BookDetail: { bookId: string };
  /** Edits `bookId`, or adds a book, to `shelfId` if it is given. */
  BookForm: { bookId?: string; shelfId?: string };
  BookProgress: { bookId: string };
  PageCount: { bookId: string };
  AllBooks: undefined;
  Import: undefined;
  Themes: undefined;
  Export: { shelfId: string | undefined };
  Shelves: undefined;
  /** Renames `shelfId`, or adds a shelf. */
  ShelfForm: { shelfId?: string };
  /** The open session. */
  Session: undefined;
  SessionEnd: undefined;
  /** Edits `sessionId`, or adds a past session. */
  SessionForm: { bookId: string; sessionId?: string };
  SessionHistory: { bookId: string };
  Stats: undefined;
  /** Lists the quotes of `bookId`, or all quotes. */
  Quotes: { bookId?: string };
  QuoteCapture: { bookId: string };
  QuoteForm: { quoteId: string };
  /** `feature` is what the reader just tried. */
  Paywall: { feature?: PlusFeature };
  Settings: undefined;
  DeleteAllData: undefined;
  Privacy: undefined;
  Terms: undefined;
  Dialog: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

// Types `useNavigation()` everywhere, as React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
