import { type ComponentType, Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Screen } from '../../Components/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { TypicalSeasonChart } from '../../Components/TypicalSeasonChart';
import { useFormatter } from '../../Helpers/Formatter';
import { getArticle } from '../../Helpers/KnowledgeContent';
import { ARTICLE_IDS, type ArticleId } from '../../Models/Knowledge';
import type { ScreenProps } from '../Root/Routes';
import { ArticleList } from '../Shared/ArticleList';
import { useStyles } from './KnowledgeArticleScreenStyle';
import { BloomErrorChart, ThresholdChart } from './PlantBarCharts';
import { StationDiagram } from './StationDiagram';
import { WorkedExample } from './WorkedExample';

/** Each article's figure, shown after its first section. */
const FIGURES: Record<ArticleId, ComponentType> = {
  introduction: TypicalSeasonChart,
  formula: WorkedExample,
  map: StationDiagram,
  thresholds: ThresholdChart,
  accuracy: BloomErrorChart,
};

export function KnowledgeArticleScreen({ route }: ScreenProps<'KnowledgeArticle'>): ReactElement {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const { articleId } = route.params;
  const { title, sections } = getArticle(articleId, useFormatter().language);
  const Figure = FIGURES[articleId];
  const nextArticleId = ARTICLE_IDS[ARTICLE_IDS.indexOf(articleId) + 1];
  return (
    <Screen title={title}>
      {sections.map(({ heading, text }, index) => (
        <Fragment key={heading}>
          <View style={styles.section}>
            <AppText role="heading" variant="title">
              {heading}
            </AppText>
            <AppText selectable>{text}</AppText>
          </View>
          {index === 0 && <Figure />}
        </Fragment>
      ))}
      {nextArticleId && (
        <>
          <SectionTitle title={t('nextArticle')} />
          <ArticleList articleIds={[nextArticleId]} />
        </>
      )}
    </Screen>
  );
}
