import { useState } from 'react';
import type { Query } from '@/data/query';
import { useLiveSteady } from './live';

const FIRST_PAGE = 40;

/** A long list that is read as far as it has been scrolled. Another filter starts again from the top. */
export function usePaged<Filter, Item>(
  query: Query<[filter: Filter, limit: number], Item[]>,
  filter: Filter,
): { items: Item[] | undefined; more(): void } {
  const key = JSON.stringify(filter);
  const [grown, setGrown] = useState({ key, limit: FIRST_PAGE });
  const limit = grown.key === key ? grown.limit : FIRST_PAGE;
  const items = useLiveSteady(query, filter, limit);
  return { items, more: () => items?.length === limit && setGrown({ key, limit: 2 * limit }) };
}
