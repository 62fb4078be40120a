import { useAppSelector } from '../Hooks';
import { selectLanguage } from '../Settings/SettingsSlice';
import { useGetInboxInfiniteQuery } from './InboxApi';

export function useUnreadCount(): number {
  const { data } = useGetInboxInfiniteQuery(useAppSelector(selectLanguage));
  return data?.pages[0]?.unreadCount ?? 0;
}
