import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import {
  CatalogEntrySchema,
  CatalogStatusSchema,
  parseCatalog,
  type CatalogEntry,
} from '@/domain/catalog/entry';
import { CatalogIndex } from '@/domain/catalog/search';
import { STARTER_CATALOG } from '@/domain/catalog/starter';
import { SECOND_MS } from '@/domain/duration';
import { readCatalogText, SERVER_URL } from '@/platform/classics';
import { deviceSetting } from '@/platform/device-settings';
import { watchOnline } from '@/platform/network';

const WORK_MS = 30;
const RECHECK_MS = 3 * SECOND_MS;
const STATUS_TIMEOUT_MS = 10 * SECOND_MS;

export const lastResults = deviceSetting('classics.lastResults', v.array(CatalogEntrySchema), []);

async function loadCatalog(): Promise<CatalogIndex> {
  const index = new CatalogIndex();
  const text = await readCatalogText();
  let since = Date.now();
  for (const batch of text === null ? [STARTER_CATALOG] : parseCatalog(text)) {
    index.add(batch);
    if (Date.now() - since < WORK_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    since = Date.now();
  }
  return index;
}

async function fetchStatus(): Promise<v.InferOutput<typeof CatalogStatusSchema>> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), STATUS_TIMEOUT_MS);
  const response = await fetch(`${SERVER_URL}/catalog-status.json`, { signal: request.signal }).finally(() =>
    clearTimeout(timer),
  );
  return v.parse(CatalogStatusSchema, await response.json());
}

export interface Catalog {
  /** Undefined while it loads, and when it could not be fetched. */
  index: CatalogIndex | undefined;
  reachable: boolean;
  building: boolean;
}

export function useCatalog(): Catalog {
  const [online, setOnline] = useState(true);
  useEffect(() => watchOnline(setOnline), []);
  const status = useQuery({
    queryKey: ['catalog-status'],
    queryFn: fetchStatus,
    networkMode: 'always',
    retry: false,
    refetchInterval: ({ state }) => (state.error || state.data?.building ? RECHECK_MS : false),
  });
  const catalog = useQuery({
    queryKey: ['catalog', status.data?.version],
    queryFn: loadCatalog,
    enabled: status.isFetched,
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
    index: catalog.data,
    reachable: online && !failing(status) && !failing(catalog),
    building: status.data?.building ?? false,
  };
}

export function useSearch(
  index: CatalogIndex | undefined,
  query: string,
  language: string | null,
): { entries: CatalogEntry[] | undefined; more(): void } {
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['classics', index?.entries.length, query, language],
    queryFn: ({ pageParam }) =>
      index?.search(query, language ? [language] : [], pageParam) ?? { items: [], hasNext: false },
    initialPageParam: 1,
    getNextPageParam: (last, pages) => (last.hasNext ? pages.length + 1 : undefined),
    enabled: index !== undefined,
    networkMode: 'always',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  const first = data?.pages[0]?.items;
  useEffect(() => void (first?.length && lastResults.set(first)), [first]);
  return {
    entries: data?.pages.flatMap(({ items }) => items),
    more: () => void (hasNextPage && !isFetching && fetchNextPage()),
  };
}
