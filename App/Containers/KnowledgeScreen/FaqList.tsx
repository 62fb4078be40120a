import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Collapsible from 'react-native-collapsible';

import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { RowCard } from '../../Components/RowCard';
import { Touchable } from '../../Components/Touchable';
import type { FaqEntry } from '../../Helpers/KnowledgeContent';
import { useStyles } from './KnowledgeScreenStyle';

const ANIMATION_DURATION_MS = 180;

export function FaqList({ entries }: { entries: FaqEntry[] }): ReactElement {
  return (
    <RowCard>
      {entries.map(entry => (
        <FaqRow key={entry.question} {...entry} />
      ))}
    </RowCard>
  );
}

function FaqRow({ question, answer }: FaqEntry): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText
          variant="label"
          color={isExpanded ? 'accentText' : 'textPrimary'}
          style={styles.rowText}
        >
          {question}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      <Collapsible collapsed={!isExpanded} duration={ANIMATION_DURATION_MS}>
        <View aria-hidden={!isExpanded} style={styles.answer}>
          <AppText>{answer}</AppText>
        </View>
      </Collapsible>
    </>
  );
}
