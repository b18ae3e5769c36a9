import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';

import { useServices } from '../context/DependencyContext';
import type { CachedQuery, SqlOperation } from '../db/database';

export interface QueryResult<Data> {
  /** Undefined until the first result arrives, and after a failure. */
  data: Data | undefined;
  hasFailed: boolean;
  reload: () => void;
  setData: Dispatch<SetStateAction<Data | undefined>>;
}

function useLoadedData<Data>(loadData: () => Promise<Data>, initialData?: Data): QueryResult<Data> {
  const [data, setData] = useState(initialData);
  const [hasFailed, setHasFailed] = useState(false);

  // The database runs queries in call order, so a stale result cannot overwrite a newer one.
  const reload = useCallback(() => {
    loadData().then(
      (result) => {
        setData(result);
        setHasFailed(false);
      },
      () => {
        setData(undefined);
        setHasFailed(true);
      },
    );
  }, [loadData]);

  return { data, hasFailed, reload, setData };
}

/** Runs `query`, which must be memoised, when it changes and whenever the screen gains focus. */
export function useQuery<Data>(query: SqlOperation<Data>): QueryResult<Data> {
  const { database } = useServices();
  const result = useLoadedData(useCallback(() => database.runQuery(query), [database, query]));
  useFocusEffect(result.reload);
  return result;
}

/** A `useQuery` whose first render already has the data, if that is in the cache. */
export function useCachedQuery<Data>(query: CachedQuery<Data>): QueryResult<Data> {
  const { database } = useServices();
  const result = useLoadedData(
    useCallback(() => database.runCachedQuery(query), [database, query]),
    database.getCachedResult(query),
  );
  useFocusEffect(result.reload);
  return result;
}

/** Runs `query` once, for a form: a later result or failure must not replace what was entered. */
export function useInitialQuery<Data>(query: SqlOperation<Data>): QueryResult<Data> {
  const { database } = useServices();
  const result = useLoadedData(() => database.runQuery(query));
  const initialReloadRef = useRef(result.reload);
  useEffect(() => initialReloadRef.current(), []);
  return result;
}
