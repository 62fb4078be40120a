import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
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
      <Touchable
        aria-label={t('send')}
        disabled={isDisabled}
        onPress={onSend}
        style={[styles.sendButton, isDisabled && styles.disabledSendButton]}
      >
        <Icon name="send" color={isDisabled ? 'textSecondary' : 'onPrimary'} />
      </Touchable>
    </View>
  );
}
