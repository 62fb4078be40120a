import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../Components/Chip';
import { ChipGroup } from '../../Components/ChipGroup';
import { EmptyState } from '../../Components/EmptyState';
import { Screen } from '../../Components/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { TypicalSeasonChart } from '../../Components/TypicalSeasonChart';
import { useFormatter } from '../../Helpers/Formatter';
import { getFaqTopics } from '../../Helpers/KnowledgeContent';
import { createKnowledgeSearch } from '../../Helpers/KnowledgeSearch';
import { ARTICLE_IDS } from '../../Models/Knowledge';
import { PLANTS } from '../../Models/Plants';
import { ArticleList } from '../Shared/ArticleList';
import { FaqList } from './FaqList';
import { PlantList } from './PlantList';
import { SearchField } from './SearchField';

const SECTIONS = ['basics', 'plants', 'faq'] as const;
const PLANT_IDS = PLANTS.map(({ id }) => id);

export function KnowledgeScreen(): ReactElement {
  const { t } = useTranslation('knowledge');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('basics');
  const [query, setQuery] = useState('');

  return (
    <Screen title={t('title')} isTabRoot>
      <SearchField query={query} onChangeQuery={setQuery} />
      {query.trim() === '' ? (
        <>
          <ChipGroup>
            {SECTIONS.map(name => (
              <Chip
                key={name}
                role="tab"
                label={t(`sections.${name}`)}
                isSelected={name === section}
                onPress={() => setSection(name)}
              />
            ))}
          </ChipGroup>
          {section === 'basics' && <BasicsSection />}
          {section === 'plants' && <PlantList plantIds={PLANT_IDS} />}
          {section === 'faq' && <FaqSection />}
        </>
      ) : (
        <SearchResultList query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

function BasicsSection(): ReactElement {
  return (
    <>
      <TypicalSeasonChart />
      <ArticleList articleIds={ARTICLE_IDS} />
    </>
  );
}

function FaqSection(): ReactElement[] {
  return getFaqTopics(useFormatter().language).map(({ title, entries }) => (
    <Fragment key={title}>
      <SectionTitle title={title} />
      <FaqList entries={entries} />
    </Fragment>
  ));
}

function SearchResultList({
  query,
  onClear,
}: {
  query: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation('knowledge');
  const { language } = useFormatter();
  const searchKnowledge = useMemo(() => createKnowledgeSearch(language), [language]);
  const { articleIds, plantIds, faqEntries } = searchKnowledge(query);

  if (articleIds.length + plantIds.length + faqEntries.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('search.showAll'), onPress: onClear }}
      />
    );
  }
  return (
    <>
      {plantIds.length > 0 && <SectionTitle title={t('sections.plants')} />}
      {plantIds.length > 0 && <PlantList plantIds={plantIds} />}
      {faqEntries.length > 0 && <SectionTitle title={t('sections.faq')} />}
      {faqEntries.length > 0 && <FaqList entries={faqEntries} />}
      {articleIds.length > 0 && <SectionTitle title={t('sections.basics')} />}
      {articleIds.length > 0 && <ArticleList articleIds={articleIds} />}
    </>
  );
}
