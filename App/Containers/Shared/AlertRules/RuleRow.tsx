import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { Chip } from '../../../Components/Chip';
import type { IconName } from '../../../Components/Icon';
import { PlantIllustration } from '../../../Components/PlantIllustration';
import { Toggle } from '../../../Components/Toggle';
import { useFormatter } from '../../../Helpers/Formatter';
import type { AlertRuleUpdate, Channel } from '../../../Models/Generated/api';
import { getPlantName } from '../../../Models/Plants';
import { ILLUSTRATION_SIZE, useStyles } from './AlertRulesStyle';

// On a narrower screen, three chips with icons would need two lines.
const MINIMUM_WIDTH_WITH_ICONS = 360;

const CHANNEL_ICONS: [Channel, IconName][] = [
  ['push', 'cellphone'],
  ['email', 'email-outline'],
  ['inapp', 'inbox-outline'],
];

export interface RuleControls {
  isPushDenied: boolean;
  onEnabledChange: (rule: AlertRuleUpdate, enabled: boolean) => void;
  onChannelPress: (rule: AlertRuleUpdate, channel: Channel) => void;
}

interface RuleRowProps {
  rule: AlertRuleUpdate;
  controls: RuleControls;
}

export const RuleRow = memo(({ rule, controls }: RuleRowProps) => {
  const { isPushDenied, onEnabledChange, onChannelPress } = controls;
  const { t } = useTranslation(['alerts', 'common']);
  const styles = useStyles();
  const hasChipIcons = useWindowDimensions().width >= MINIMUM_WIDTH_WITH_ICONS;
  const plant = getPlantName(rule.plantId, useFormatter().language);
  return (
    <View style={styles.row}>
      <View style={styles.plant}>
        <PlantIllustration plantId={rule.plantId} size={ILLUSTRATION_SIZE} />
        <AppText style={styles.name}>{plant}</AppText>
        <Toggle label={plant} isOn={rule.enabled} onChange={isOn => onEnabledChange(rule, isOn)} />
      </View>
      {rule.enabled && (
        <View style={styles.channels}>
          <View style={styles.channelIndent} />
          <View style={styles.chips}>
            {CHANNEL_ICONS.map(([channel, icon]) => {
              const label = t(`common:channels.${channel}`);
              const isSelected = rule.channels.includes(channel);
              const isBlocked = channel === 'push' && isPushDenied;
              return (
                <Chip
                  key={channel}
                  role="checkbox"
                  label={label}
                  accessibilityLabel={t(isBlocked ? 'rules.blockedChannel' : 'rules.channel', {
                    plant,
                    channel: label,
                  })}
                  icon={hasChipIcons ? (isSelected ? 'check' : icon) : undefined}
                  isSelected={isSelected}
                  isMuted={isBlocked}
                  onPress={() => onChannelPress(rule, channel)}
                />
              );
            })}
          </View>
        </View>
      )}
    </View>
  );
});
