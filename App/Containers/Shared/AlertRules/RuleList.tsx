import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { ConfirmSheet } from '../../../Components/ConfirmSheet';
import { Notice } from '../../../Components/Notice';
import { screenContentStyle } from '../../../Components/Screen';
import { copyRulesToOtherApiaries } from '../../../Helpers/AlertRules';
import type { AlertRuleUpdate, ApiaryResponse } from '../../../Models/Generated/api';
import { useRuleEditing } from '../../../Stores/Alerts/useRuleEditing';
import { useAppDispatch, useAppSelector } from '../../../Stores/Hooks';
import { selectUser } from '../../../Stores/Session/SessionSlice';
import { toastShown } from '../../../Stores/Toast/ToastSlice';
import { useWriteGuard } from '../../../Stores/Toast/useWriteGuard';
import { useStyles } from './AlertRulesStyle';
import { InboxLink } from './InboxLink';
import { PushNotice } from './PushNotice';
import { RuleGroup } from './RuleGroup';
import { useRuleControls } from './useRuleControls';

interface RuleListProps {
  /** The apiaries to show. The first one starts expanded. */
  apiaries: ApiaryResponse[];
  /** The rules of all of the user's apiaries. */
  savedRules: AlertRuleUpdate[];
  dataNotice: ReactElement;
}

export function RuleList({ apiaries, savedRules, dataNotice }: RuleListProps): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const checkWriteAccess = useWriteGuard();
  const email = useAppSelector(selectUser)?.email;
  const [expandedIds, setExpandedIds] = useState([apiaries[0]?.id]);
  const [sourceApiary, setSourceApiary] = useState<ApiaryResponse>();
  const [isCopyPromptVisible, setIsCopyPromptVisible] = useState(false);
  const [isVerificationPromptVisible, setIsVerificationPromptVisible] = useState(false);
  const { rules, saveRules } = useRuleEditing(savedRules);
  const controls = useRuleControls(saveRules, setIsVerificationPromptVisible);

  function toggleGroup(apiaryId: string): void {
    setExpandedIds(ids =>
      ids.includes(apiaryId) ? ids.filter(id => id !== apiaryId) : [...ids, apiaryId],
    );
  }

  function showCopyPrompt(apiary: ApiaryResponse): void {
    setSourceApiary(apiary);
    setIsCopyPromptVisible(checkWriteAccess());
  }

  async function copyRules(): Promise<void> {
    setIsCopyPromptVisible(false);
    if (sourceApiary && (await saveRules(copyRulesToOtherApiaries(rules, sourceApiary.id)))) {
      dispatch(toastShown({ kind: 'success', message: t('applyToAll.success') }));
    }
  }

  function openVerification(): void {
    setIsVerificationPromptVisible(false);
    navigation.navigate('VerifyEmail');
  }

  function renderGroup({ item: apiary }: { item: ApiaryResponse }): ReactElement {
    const ownRules = rules.filter(rule => rule.apiaryId === apiary.id);
    return (
      <RuleGroup
        apiaryName={apiary.name}
        rules={ownRules}
        controls={controls}
        isExpanded={expandedIds.includes(apiary.id)}
        onHeaderPress={() => toggleGroup(apiary.id)}
        onApplyToAll={ownRules.length < rules.length ? () => showCopyPrompt(apiary) : undefined}
      />
    );
  }

  const hasPushRule = rules.some(rule => rule.enabled && rule.channels.includes('push'));
  return (
    <>
      <FlatList
        data={apiaries}
        renderItem={renderGroup}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          <View style={styles.notices}>
            {dataNotice}
            <InboxLink />
            <PushNotice hasPushRule={hasPushRule} />
          </View>
        }
        ListFooterComponent={
          <View style={styles.notices}>
            <Notice icon="clock-outline" message={t('rules.punctuality')} />
            <AppText variant="secondary" color="textSecondary" style={styles.explanation}>
              {t('rules.explanation')}
            </AppText>
          </View>
        }
      />
      <ConfirmSheet
        isVisible={isCopyPromptVisible}
        title={t('applyToAll.title')}
        message={t('applyToAll.message', { name: sourceApiary?.name })}
        confirmLabel={t('applyToAll.confirm')}
        onConfirm={copyRules}
        onCancel={() => setIsCopyPromptVisible(false)}
      />
      <ConfirmSheet
        isVisible={isVerificationPromptVisible}
        title={t('verification.title')}
        message={t('verification.message', { email })}
        confirmLabel={t('verification.confirm')}
        onConfirm={openVerification}
        onCancel={() => setIsVerificationPromptVisible(false)}
      />
    </>
  );
}
