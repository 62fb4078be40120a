import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '../../Components/AppText';
import { EmptyState } from '../../Components/EmptyState';
import { ListRow } from '../../Components/ListRow';
import { RowCard } from '../../Components/RowCard';
import { screenContentStyle } from '../../Components/Screen';

// On a shorter screen the illustration would push the suggestions out of view.
const MINIMUM_ILLUSTRATED_HEIGHT = 760;

export function Suggestions({ onSelect }: { onSelect: (question: string) => void }): ReactElement {
  const { t } = useTranslation('assistant');
  const isCompact = useWindowDimensions().height < MINIMUM_ILLUSTRATED_HEIGHT;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
      {isCompact ? (
        <AppText role="heading" variant="title">
          {t('intro.title')}
        </AppText>
      ) : (
        <EmptyState
          icon="chat-question-outline"
          title={t('intro.title')}
          message={t('intro.message')}
        />
      )}
      <RowCard>
        {t('suggestions', { returnObjects: true }).map(question => (
          <ListRow key={question} title={question} onPress={() => onSelect(question)} />
        ))}
      </RowCard>
      {isCompact && (
        <AppText variant="secondary" color="textSecondary">
          {t('intro.message')}
        </AppText>
      )}
    </ScrollView>
  );
}
