import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, View } from 'react-native';

import { useStyles } from './AssistantScreenStyle';
import { MessageBubble } from './MessageBubble';

const CYCLE_DURATION_MS = 1200;
// The fraction of a cycle at which each dot is opaque.
const DOT_PHASES = [0.3, 0.5, 0.7];

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase]);

  return (
    <MessageBubble author="assistant">
      <View
        accessible
        role="progressbar"
        aria-label={t('typing')}
        aria-live="polite"
        style={styles.typingDots}
      >
        {DOT_PHASES.map(dotPhase => {
          const opacity = phase.interpolate({
            inputRange: [dotPhase - 0.3, dotPhase, dotPhase + 0.3],
            outputRange: [0.3, 1, 0.3],
            extrapolate: 'clamp',
          });
          return <Animated.View key={dotPhase} style={[styles.typingDot, { opacity }]} />;
        })}
      </View>
    </MessageBubble>
  );
}
