import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Badge } from '../../Components/Badge';
import { Card } from '../../Components/Card';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { Touchable } from '../../Components/Touchable';
import type { InboxItem } from '../../Models/Generated/api';
import { keepDatesTogether } from '../Shared/keepDatesTogether';
import { useStyles } from './InboxScreenStyle';

interface InboxRowProps {
  item: InboxItem;
  onPress: () => void;
}

export function InboxRow({ item, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const styles = useStyles();
  const isUnread = item.readAt === null;
  const failedDeliveries = item.deliveries.filter(({ status }) => status === 'failed');
  return (
    <Touchable onPress={onPress}>
      <Card isList style={styles.card}>
        <PlantIllustration plantId={item.plantId} size={44} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant={isUnread ? 'heading' : 'label'} style={styles.title}>
              {item.title}
            </AppText>
            {isUnread && (
              <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />
            )}
          </View>
          <AppText variant="secondary" color={isUnread ? 'textPrimary' : 'textSecondary'}>
            {keepDatesTogether(item.body)}
          </AppText>
          {failedDeliveries.length > 0 && (
            <View style={styles.failures}>
              {failedDeliveries.map(({ channel }) => (
                <Badge
                  key={channel}
                  tone="neutral"
                  label={t('inbox.failed', { channel: t(`common:channels.${channel}`) })}
                />
              ))}
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
