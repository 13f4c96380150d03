import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import {
  CatalogEntrySchema,
  CatalogStatusSchema,
  DetailsSchema,
  parseCatalog,
  type CatalogEntry,
  type Details,
} from '@/domain/catalog/entry';
import { CatalogIndex } from '@/domain/catalog/search';
import type { Filter } from '@/domain/catalog/shelves';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { SECOND_MS } from '@/domain/duration';
import { IS_CATALOG_BUNDLED, readCatalogText, SERVER_URL } from '@/platform/classics';
import { deviceSetting } from '@/platform/device-settings';
import { watchOnline } from '@/platform/network';

const WORK_MS = 30;
const RECHECK_MS = 3 * SECOND_MS;
const TIMEOUT_MS = 10 * SECOND_MS;
/** Browse is drawn once this many of the most popular books are in. The others are added meanwhile. */
const FIRST_BOOKS = 3000;

export const lastResults = deviceSetting('classics.lastResults', v.array(CatalogEntrySchema), []);

/** A new object whenever its index has grown enough to draw again. */
export interface Loaded {
  index: CatalogIndex;
  complete: boolean;
}

async function loadCatalog(onFirstBooks: (loaded: Loaded) => void): Promise<Loaded> {
  const index = new CatalogIndex();
  const text = await readCatalogText();
  let since = Date.now();
  for (const batch of text === null ? [STARTER_CATALOG] : parseCatalog(text)) {
    const before = index.entries.length;
    index.add(batch);
    if (before < FIRST_BOOKS && index.entries.length >= FIRST_BOOKS) onFirstBooks({ index, complete: false });
    if (Date.now() - since < WORK_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    since = Date.now();
  }
  return { index, complete: true };
}

async function askServer<Answer>(path: string, schema: v.GenericSchema<unknown, Answer>): Promise<Answer> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  const response = await fetch(SERVER_URL + path, { signal: request.signal }).finally(() =>
    clearTimeout(timer),
  );
  return v.parse(schema, await response.json());
}

export interface Catalog {
  /** Undefined while it loads, and when it could not be fetched. */
  loaded: Loaded | undefined;
  reachable: boolean;
  building: boolean;
}

export function useCatalog(): Catalog {
  const [online, setOnline] = useState(true);
  useEffect(() => watchOnline(setOnline), []);
  const status = useQuery({
    queryKey: ['catalog-status'],
    queryFn: () => askServer('/catalog-status.json', CatalogStatusSchema),
    networkMode: 'always',
    retry: false,
    refetchInterval: ({ state }) => (state.error || state.data?.building ? RECHECK_MS : false),
  });
  const catalog = useQuery({
    queryKey: ['catalog', IS_CATALOG_BUNDLED || status.data?.version],
    queryFn: ({ client, queryKey }) => loadCatalog((first) => client.setQueryData(queryKey, first)),
    enabled: IS_CATALOG_BUNDLED || status.isFetched,
    networkMode: 'always',
    retry: false,
    refetchInterval: ({ state }) => (state.error ? RECHECK_MS : false),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const failing = (result: { errorUpdatedAt: number; dataUpdatedAt: number }) =>
    result.errorUpdatedAt > result.dataUpdatedAt;
  return {
    loaded: catalog.data,
    reachable: online && !failing(status) && !failing(catalog),
    building: status.data?.building ?? false,
  };
}

/** A preview does without these when the server can't be reached. */
export function useDetails(id: number): Details | undefined {
  return useQuery({
    queryKey: ['classic-details', id],
    queryFn: () => askServer(`/classics/${id}.json`, DetailsSchema),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  }).data;
}

interface Search {
  query: string;
  language: string | null;
  filter: Filter;
  /** Changes when the filter does. */
  filterKey: unknown;
}

export function useSearch(
  loaded: Loaded | undefined,
  { query, language, filter, filterKey }: Search,
): { entries: CatalogEntry[] | undefined; more?(): void } {
  const size = loaded?.complete ? loaded.index.entries.length : 0;
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['classics', size, query, language, filterKey],
    queryFn: ({ pageParam }) =>
      loaded?.index.search(query, language ? [language] : [], pageParam, filter) ?? {
        items: [],
        hasNext: false,
      },
    initialPageParam: 1,
    getNextPageParam: (last, pages) => (last.hasNext ? pages.length + 1 : undefined),
    enabled: loaded !== undefined,
    networkMode: 'always',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const first = data?.pages[0]?.items;
  useEffect(() => void (first?.length && lastResults.set(first)), [first]);
  return {
    entries: data?.pages.flatMap(({ items }) => items),
    more: hasNextPage ? () => void (!isFetching && fetchNextPage()) : undefined,
  };
}
