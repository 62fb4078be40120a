import { StackActions, useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Divider';
import type { IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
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
    <Card isList>
      {articleIds.map((articleId, index) => (
        <Fragment key={articleId}>
          {index > 0 && <Divider />}
          <ListRow
            leading={ARTICLE_ICONS[articleId]}
            title={t(`articles.${articleId}.title`)}
            subtitle={t(`articles.${articleId}.summary`)}
            onPress={() =>
              navigation.dispatch(StackActions.push('KnowledgeArticle', { articleId }))
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}
