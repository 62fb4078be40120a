import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../Components/IconButton';
import { useColors, useThemeName } from '../../Theme';
import { useStyles } from './AssistantScreenStyle';

const MAXIMUM_QUESTION_LENGTH = 1000;

interface ComposerProps {
  draft: string;
  isSending: boolean;
  onChangeDraft: (draft: string) => void;
  onSend: () => void;
}

export function Composer({ draft, isSending, onChangeDraft, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const isDisabled = isSending || draft.trim() === '';
  return (
    <View style={styles.composerRow}>
      <TextInput
        aria-label={t('questionLabel')}
        placeholder={t('questionLabel')}
        placeholderTextColor={useColors().textSecondary}
        keyboardAppearance={useThemeName()}
        maxFontSizeMultiplier={2}
        maxLength={MAXIMUM_QUESTION_LENGTH}
        multiline
        value={draft}
        onChangeText={onChangeDraft}
        style={styles.input}
      />
      <IconButton
        icon="send"
        color="accentText"
        label={t('send')}
        isDisabled={isDisabled}
        onPress={onSend}
      />
    </View>
  );
}
