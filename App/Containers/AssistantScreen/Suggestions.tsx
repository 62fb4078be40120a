import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Divider';
import { EmptyState } from '../../Components/EmptyState';
import { ListRow } from '../../Components/ListRow';
import { screenContentStyle } from '../../Components/Screen';

export function Suggestions({ onSelect }: { onSelect: (question: string) => void }): ReactElement {
  const { t } = useTranslation('assistant');
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
      <EmptyState icon="bee" title={t('intro.title')} message={t('intro.message')} />
      <Card isList>
        {t('suggestions', { returnObjects: true }).map((question, index) => (
          <Fragment key={question}>
            {index > 0 && <Divider />}
            <ListRow title={question} onPress={() => onSelect(question)} />
          </Fragment>
        ))}
      </Card>
    </ScrollView>
  );
}
