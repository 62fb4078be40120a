import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../Components/Chip';
import { ChipRow } from '../../Components/ChipRow';
import { useGetApiariesQuery } from '../../Stores/Apiaries/ApiariesApi';

/** Shortcuts for a new user. Renders nothing once the account has an apiary. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation(['map', 'knowledge']);
  const navigation = useNavigation();
  const { data: apiaries } = useGetApiariesQuery();

  return apiaries?.length === 0 ? (
    <ChipRow>
      <Chip
        role="button"
        icon="plus"
        label={t('addFirstApiary')}
        onPress={() => navigation.navigate('ApiaryEdit')}
      />
      <Chip
        role="button"
        icon="help-circle-outline"
        label={t('knowledge:articles.introduction.title')}
        onPress={() => navigation.navigate('KnowledgeArticle', { articleId: 'introduction' })}
      />
    </ChipRow>
  ) : null;
}
