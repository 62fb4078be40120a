import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Collapsible from 'react-native-collapsible';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { Divider } from '../../Components/Divider';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import type { FaqEntry } from '../../Helpers/KnowledgeContent';
import { useStyles } from './KnowledgeScreenStyle';

const ANIMATION_DURATION_MS = 180;

export function FaqList({ entries }: { entries: FaqEntry[] }): ReactElement {
  return (
    <Card isList>
      {entries.map((entry, index) => (
        <Fragment key={entry.question}>
          {index > 0 && <Divider />}
          <FaqRow {...entry} />
        </Fragment>
      ))}
    </Card>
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
