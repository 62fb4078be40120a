import { i18n, type Language } from '../Localization';
import type { PlantId } from '../Models/Generated/api';
import { ARTICLE_IDS, type ArticleId } from '../Models/Knowledge';
import { PLANTS } from '../Models/Plants';
import { type FaqEntry, getArticle, getFaqTopics } from './KnowledgeContent';

export interface SearchResults {
  articleIds: ArticleId[];
  plantIds: PlantId[];
  faqEntries: FaqEntry[];
}

interface IndexEntry<Item> {
  item: Item;
  title: string;
  fullText: string;
}

/** Gives "Löwenzahn", "loewenzahn" and "LOWENZAHN" the same form. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

function createIndexEntry<Item>(item: Item, title: string, texts: string[]): IndexEntry<Item> {
  return {
    item,
    title: normalizeText(title),
    fullText: normalizeText([title, ...texts].join(' ')),
  };
}

function findItems<Item>(index: IndexEntry<Item>[], words: string[]): Item[] {
  const countTitleMatches = ({ title }: IndexEntry<Item>): number =>
    words.filter(word => title.includes(word)).length;
  return index
    .filter(({ fullText }) => words.every(word => fullText.includes(word)))
    .sort((a, b) => countTitleMatches(b) - countTitleMatches(a))
    .map(({ item }) => item);
}

/** Returns a function that finds the content with every word of a query, title matches first. */
export function createKnowledgeSearch(language: Language): (query: string) => SearchResults {
  const articleIndex = ARTICLE_IDS.map(articleId => {
    const { title, summary, sections } = getArticle(articleId, language);
    return createIndexEntry(articleId, title, [summary, ...sections.flatMap(Object.values)]);
  });
  const plantIndex = PLANTS.map(({ id, nameDe, nameEn, scientificName }) => {
    const texts = i18n.t(id, { ns: 'plants', lng: language, returnObjects: true });
    return createIndexEntry(id, `${nameDe} ${nameEn} ${scientificName}`, Object.values(texts));
  });
  const faqIndex = getFaqTopics(language).flatMap(({ title, entries }) =>
    entries.map(entry => createIndexEntry(entry, entry.question, [title, entry.answer])),
  );

  return query => {
    const words = normalizeText(query).match(/[a-z0-9]+/g) ?? [query];
    return {
      articleIds: findItems(articleIndex, words),
      plantIds: findItems(plantIndex, words),
      faqEntries: findItems(faqIndex, words),
    };
  };
}
