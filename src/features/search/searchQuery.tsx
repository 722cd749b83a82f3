import { router } from 'expo-router';
import { createContext, type ReactNode, use, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

const SearchQueryContext = createContext<StoreApi<string> | null>(null);

/** Holds the query of the global search until the next lock. A query is private, so it is never a route parameter. */
export function SearchQueryProvider({ children }: { children: ReactNode }) {
  const [queryStore] = useState(() => createStore<string>(() => ''));
  return <SearchQueryContext value={queryStore}>{children}</SearchQueryContext>;
}

function useQueryStore(): StoreApi<string> {
  const queryStore = use(SearchQueryContext);
  if (!queryStore) throw new Error('SearchQueryContext is null because the component is outside VaultLayout');
  return queryStore;
}

export function useGlobalQuery(): [string, (query: string) => void] {
  const queryStore = useQueryStore();
  return [useStore(queryStore), (query) => queryStore.setState(query, true)];
}

export function useOpenGlobalSearch(): (query: string) => void {
  const queryStore = useQueryStore();
  return (query) => {
    queryStore.setState(query, true);
    router.push('/search');
  };
}
