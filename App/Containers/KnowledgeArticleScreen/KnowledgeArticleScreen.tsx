import type { ReactElement } from 'react';

import { Screen } from '../../Components/Screen';

export function KnowledgeArticleScreen(): ReactElement {
  return <Screen title="KnowledgeArticle">{null}</Screen>;
}
