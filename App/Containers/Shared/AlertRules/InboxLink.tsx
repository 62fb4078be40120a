import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../Components/Badge';
import { Card } from '../../../Components/Card';
import { ListRow } from '../../../Components/ListRow';
import { useGetInboxInfiniteQuery } from '../../../Stores/Alerts/InboxApi';
import { useAppSelector } from '../../../Stores/Hooks';
import { selectLanguage } from '../../../Stores/Settings/SettingsSlice';

export function InboxLink(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const page = useGetInboxInfiniteQuery(useAppSelector(selectLanguage)).data?.pages[0];
  const unreadCount = page?.unreadCount ?? 0;
  return (
    <Card isList>
      <ListRow
        leading="inbox-outline"
        title={t('inbox.title')}
        subtitle={page && (page.items[0]?.title ?? t('inbox.noItems'))}
        trailing={unreadCount > 0 && <Badge label={t('inbox.newCount', { unreadCount })} />}
        onPress={() => navigation.navigate('Inbox')}
      />
    </Card>
  );
}
