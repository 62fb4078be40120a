import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import type { ChatRole } from '../../Models/Generated/api';
import { useStyles } from './AssistantScreenStyle';

interface MessageBubbleProps {
  author: ChatRole;
  text?: string;
  children?: ReactNode;
}

export function MessageBubble({ author, text, children }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const isUser = author === 'user';
  return (
    <View style={[styles.bubble, isUser ? styles.userBubble : styles.assistantBubble]}>
      {!!text && (
        <AppText selectable color={isUser ? 'onPrimary' : 'textPrimary'}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}
