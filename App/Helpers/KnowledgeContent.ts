import { i18n, type Language } from '../Localization';
import { type ArticleId, FAQ_TOPIC_IDS } from '../Models/Knowledge';
import { type Plant, PLANTS_BY_ID } from '../Models/Plants';
import { convertToIsoDate, type IsoDate } from './Dates';

export interface Article {
  title: string;
  summary: string;
  sections: { heading: string; text: string }[];
}

export interface FaqEntry {
  question: string;
  answer: string;
}

/** Stands for a typical year in dates that are shown without a year. It is not a leap year. */
export const TYPICAL_YEAR = 2001;

// The texts quote the plant table through placeholders such as {{cherry.bloomGts}}.
const CONTENT_OPTIONS = { ns: 'knowledge', returnObjects: true, replace: PLANTS_BY_ID } as const;

export function getArticle(articleId: ArticleId, language: Language): Article {
  return i18n.t(`articles.${articleId}`, { ...CONTENT_OPTIONS, lng: language });
}

export function getFaqTopics(language: Language): { title: string; entries: FaqEntry[] }[] {
  return FAQ_TOPIC_IDS.map(topicId =>
    i18n.t(`faq.${topicId}`, { ...CONTENT_OPTIONS, lng: language }),
  );
}

export function getTypicalBloomDate({ typicalMonth, typicalDay }: Plant): IsoDate {
  return convertToIsoDate(new Date(TYPICAL_YEAR, typicalMonth - 1, typicalDay));
}
