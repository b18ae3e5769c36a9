import { useCallback, useRef } from 'react';

import { useQuery, type QueryResult } from './useQuery';
import { useServices } from '../context/DependencyContext';
import type { SqlExecutor } from '../db/database';
import type { Page } from '../db/statements';

const PAGE_SIZE = 25;

/** A `useQuery` for a long list. On focus it reloads every page loaded so far. */
export function usePagedQuery<Item>(
  queryPage: (sql: SqlExecutor, page: Page) => Promise<Item[]>,
): QueryResult<Item[]> & { loadNextPage: () => void } {
  const { database } = useServices();
  const limitRef = useRef(PAGE_SIZE);
  const result = useQuery(
    useCallback((sql) => queryPage(sql, { limit: limitRef.current, offset: 0 }), [queryPage]),
  );
  const { data: items, setData, reload } = result;

  function loadNextPage(): void {
    // The list is shorter than the limit at its end, and while the next page is loading.
    if (!items || items.length < limitRef.current) return;
    limitRef.current += PAGE_SIZE;
    database
      .runQuery((sql) => queryPage(sql, { limit: PAGE_SIZE, offset: items.length }))
      .then(
        (page) => setData((current) => (current === items ? [...items, ...page] : current)),
        reload,
      );
  }

  return { ...result, loadNextPage };
}
