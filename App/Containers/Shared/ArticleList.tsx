import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { RowCard } from '../../Components/RowCard';
import type { ArticleId } from '../../Models/Knowledge';

const ARTICLE_ICONS: Record<ArticleId, IconName> = {
  introduction: 'thermometer',
  formula: 'calculator-variant-outline',
  map: 'grid',
  thresholds: 'flag-outline',
  accuracy: 'target',
};

export function ArticleList({ articleIds }: { articleIds: readonly ArticleId[] }): ReactElement {
  const { t } = useTranslation('knowledge');
  const navigation = useNavigation();
  return (
    <RowCard>
      {articleIds.map(articleId => (
        <ListRow
          key={articleId}
          leading={ARTICLE_ICONS[articleId]}
          title={t(`articles.${articleId}.title`)}
          subtitle={t(`articles.${articleId}.summary`)}
          onPress={() => navigation.dispatch(StackActions.push('KnowledgeArticle', { articleId }))}
        />
      ))}
    </RowCard>
  );
}
