/** How screens read and write the store. */
import { NavigationContext } from '@react-navigation/native';
import { keepPreviousData, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { Query } from '@/data/query';
import type { Store } from '@/data/store';
import type { Writer } from '@/data/writer';
import { MINUTE_MS } from '@/domain/duration';
import { messageOf } from '@/domain/error-message';
import { i18n } from '@/i18n';
import { isStorageFull } from '@/platform/files';
import { toast } from '@/ui';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('There is no store here');
  return store;
}

/** True outside any screen too. */
function useInView(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [screen?.addListener('focus', listener), screen?.addListener('blur', listener)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

/** A query as React Query runs it. Prefetch with it, and a screen has its content in its first render. */
export function liveOptions<Args extends unknown[], Result>(
  store: Store,
  query: Query<Args, Result>,
  ...args: Args
): FetchQueryOptions<Result> {
  return {
    queryKey: ['live', query.id, ...args],
    queryFn: () => query(store.db, ...args),
    meta: { tables: query.tables },
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  };
}

function useStoreQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Args,
  keep: boolean,
): Result | undefined {
  return useQuery<Result>({
    ...liveOptions(useStore(), query, ...args),
    // A covered screen catches up when it is shown again, so it never slows a page turn.
    subscribed: useInView(),
    placeholderData: keep ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}

/** A query's result, kept current. Undefined until it has first loaded. */
export function useLive<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useStoreQuery(query, args, false);
}

/** As `useLive`, but the last result stays while one for new arguments loads: for searching and paging. */
export function useLiveSteady<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Args
): Result | undefined {
  return useStoreQuery(query, args, true);
}

/** The cause of a failure, for the reader. One that has no words of its own is quoted. */
export const failureText = (error: unknown): string =>
  isStorageFull(error)
    ? i18n.t('common.storageFull')
    : `${i18n.t('common.notSavedHelp')} (${messageOf(error)})`;

export function reportFailedSave(error: unknown): void {
  console.error(error);
  toast(i18n.t('common.notSaved'), { message: failureText(error), problem: true });
}

/** Failures that follow each other this closely are one. */
const SAME_FAILURE_MS = 15 * MINUTE_MS;
let autosaveFailedAt = -Infinity;

/** For what is saved without being asked for, such as each page turn: the reader is told once, and not at every turn. */
export function reportFailedAutosave(error: unknown): void {
  const told = Date.now() - autosaveFailedAt < SAME_FAILURE_MS;
  autosaveFailedAt = Date.now();
  if (told) console.error(error);
  else reportFailedSave(error);
}

/** Writes in one transaction and tells the reader if that fails. Resolves to whether it was saved. */
export function useSave(): (work: (writer: Writer) => Promise<unknown>) => Promise<boolean> {
  const store = useStore();
  return useCallback(
    (work) =>
      store.write(work).then(
        () => true,
        (error: unknown) => (reportFailedSave(error), false),
      ),
    [store],
  );
}
