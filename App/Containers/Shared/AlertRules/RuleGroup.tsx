import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { Button } from '../../../Components/Button';
import { Card } from '../../../Components/Card';
import { Divider } from '../../../Components/Divider';
import { Icon } from '../../../Components/Icon';
import { Touchable } from '../../../Components/Touchable';
import type { AlertRuleUpdate } from '../../../Models/Generated/api';
import { useStyles } from './AlertRulesStyle';
import { type RuleControls, RuleRow } from './RuleRow';

interface RuleGroupProps {
  apiaryName: string;
  rules: AlertRuleUpdate[];
  controls: RuleControls;
  isExpanded: boolean;
  onHeaderPress: () => void;
  /** Omitted when the user has no other apiary. */
  onApplyToAll?: () => void;
}

/** The collapsible card with the rules of one apiary. */
export function RuleGroup({
  apiaryName,
  rules,
  controls,
  isExpanded,
  onHeaderPress,
  onApplyToAll,
}: RuleGroupProps): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const enabledCount = rules.filter(rule => rule.enabled).length;
  return (
    <Card isList>
      <Touchable aria-expanded={isExpanded} onPress={onHeaderPress} style={styles.groupHeader}>
        <View style={styles.groupTexts}>
          <AppText variant="heading" style={styles.groupName}>
            {apiaryName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('rules.count', { enabledCount, totalCount: rules.length })}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded &&
        rules.map(rule => <RuleRow key={rule.plantId} rule={rule} controls={controls} />)}
      {isExpanded && onApplyToAll && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('applyToAll.action')}
            onPress={onApplyToAll}
            style={styles.applyButton}
          />
        </>
      )}
    </Card>
  );
}
