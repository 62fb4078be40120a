import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { useColors, useThemeName } from '../../Theme';
import { useStyles } from './KnowledgeScreenStyle';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  return (
    <View style={styles.searchField}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={useColors().textSecondary}
        keyboardAppearance={useThemeName()}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.searchInput}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          size={22}
          color="textSecondary"
          label={t('search.clear')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
