import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface CursorPage<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type CursorListQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface CursorListOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<CursorPage<Item>>;
  meta?: QueryMeta;
  enabled?: boolean;
  staleTime?: number;
}

function flattenPages<Item>({ pages }: InfiniteData<CursorPage<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Queries a cursor-paginated route. `data` holds the items of all loaded pages. */
export function useCursorListQuery<Item>({
  fetchPage,
  ...queryOptions
}: CursorListOptions<Item>): CursorListQuery<Item> {
  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}
