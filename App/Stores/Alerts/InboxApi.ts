import type { Language } from '../../Localization';
import type { InboxPage } from '../../Models/Generated/api';
import { api } from '../Api/Api';

const inboxApi = api.injectEndpoints({
  endpoints: build => ({
    getInbox: build.infiniteQuery<InboxPage, Language, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg: locale, pageParam: cursor }) => ({
        url: '/inbox',
        params: { locale, cursor },
      }),
      providesTags: ['Inbox'],
    }),
    /** Marks the item `itemId` as read, or all items if it is omitted. */
    markRead: build.mutation<void, { itemId?: string }>({
      query: ({ itemId }) => ({
        url: itemId ? `/inbox/${itemId}/read` : '/inbox/read',
        method: 'POST',
      }),
      onQueryStarted({ itemId }, { dispatch, getState, queryFulfilled }) {
        const patches = inboxApi.util.selectCachedArgsForQuery(getState(), 'getInbox').map(locale =>
          dispatch(
            inboxApi.util.updateQueryData('getInbox', locale, ({ pages }) => {
              markPagesRead(pages, itemId);
            }),
          ),
        );
        queryFulfilled.catch(() => patches.forEach(patch => patch.undo()));
      },
      invalidatesTags: ['Inbox'],
    }),
  }),
});

function markPagesRead(pages: InboxPage[], itemId?: string): void {
  const unreadItems = pages
    .flatMap(page => page.items)
    .filter(item => item.readAt === null && (itemId === undefined || item.id === itemId));
  for (const item of unreadItems) {
    item.readAt = new Date().toISOString();
  }
  for (const page of pages) {
    page.unreadCount = itemId === undefined ? 0 : page.unreadCount - unreadItems.length;
  }
}

export const { useGetInboxInfiniteQuery, useMarkReadMutation } = inboxApi;
