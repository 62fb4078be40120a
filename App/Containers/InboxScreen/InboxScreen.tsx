import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { ErrorState } from '../../Components/ErrorState';
import { Screen, screenContentStyle } from '../../Components/Screen';
import { SkeletonList } from '../../Components/Skeleton';
import { getLocalDate, type IsoDate } from '../../Helpers/Dates';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import type { InboxItem } from '../../Models/Generated/api';
import { useGetInboxInfiniteQuery, useMarkReadMutation } from '../../Stores/Alerts/InboxApi';
import { selectToday } from '../../Stores/Calendar/CalendarSlice';
import { selectIsOffline } from '../../Stores/Connection/ConnectionSlice';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { selectIsDemo } from '../../Stores/Session/SessionSlice';
import { selectLanguage } from '../../Stores/Settings/SettingsSlice';
import { toastShown } from '../../Stores/Toast/ToastSlice';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import { DataNotice } from '../Shared/DataNotice';
import { DayTitle } from './DayTitle';
import { InboxRow } from './InboxRow';
import { useStyles } from './InboxScreenStyle';

function getItemDate(item: InboxItem): IsoDate {
  return getLocalDate(Date.parse(item.createdAt));
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const checkWriteAccess = useWriteGuard();
  const today = useAppSelector(selectToday);
  const isReadOnly = useAppSelector(state => selectIsDemo(state) || selectIsOffline(state));
  const query = useGetInboxInfiniteQuery(useAppSelector(selectLanguage));
  const [markRead] = useMarkReadMutation();
  const items = query.data?.pages.flatMap(page => page.items) ?? [];

  function openItem(item: InboxItem): void {
    if (item.readAt === null && !isReadOnly) {
      markRead({ itemId: item.id });
    }
    navigation.navigate('ApiaryDetail', { apiaryId: item.apiaryId });
  }

  async function markAllRead(): Promise<void> {
    if (!checkWriteAccess()) {
      return;
    }
    const { error } = await markRead({});
    if (error) {
      dispatch(toastShown({ kind: 'error', message: getErrorMessage(error) }));
    }
  }

  function renderItem({ item, index }: { item: InboxItem; index: number }): ReactElement {
    const date = getItemDate(item);
    const previousItem = items[index - 1];
    const isFirstOfDay = !previousItem || getItemDate(previousItem) !== date;
    return (
      <View style={styles.entry}>
        {isFirstOfDay && <DayTitle date={date} today={today} />}
        <InboxRow item={item} onPress={() => openItem(item)} />
      </View>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (query.data) {
      return (
        <EmptyState
          icon="inbox-outline"
          title={t('inbox.empty.title')}
          message={t('inbox.empty.message')}
          action={{ label: t('inbox.empty.action'), onPress: navigation.goBack }}
        />
      );
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonList rowCount={5} />
    );
  }

  return (
    <Screen title={t('inbox.title')} isScrollable={false}>
      <FlatList
        data={items}
        renderItem={renderItem}
        contentContainerStyle={screenContentStyle}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        ListHeaderComponent={
          <View style={styles.header}>
            <DataNotice query={query} />
            {!!query.data?.pages[0]?.unreadCount && (
              <Button
                variant="text"
                icon="check-all"
                label={t('inbox.markAllRead')}
                onPress={markAllRead}
                style={styles.markAllButton}
              />
            )}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
      />
    </Screen>
  );
}
