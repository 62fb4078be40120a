import { getArticle, getFaqTopics } from '../../../App/Helpers/KnowledgeContent';
import { LANGUAGES } from '../../../App/Localization';
import { ARTICLE_IDS } from '../../../App/Models/Knowledge';

test('texts quote the plant table', () => {
  const { sections } = getArticle('thresholds', 'de');

  expect(sections[1]?.text).toContain('Richtwert 130, blüht aber erst bei etwa 372');
});

test.each(LANGUAGES)('every placeholder is resolved in %s', language => {
  const articles = ARTICLE_IDS.map(articleId => getArticle(articleId, language));

  expect(JSON.stringify([articles, getFaqTopics(language)])).not.toContain('{{');
});
