import type { AlertRuleUpdate, Channel } from '../Models/Generated/api';

function getRuleKey(rule: AlertRuleUpdate): string {
  return `${rule.apiaryId}/${rule.plantId}`;
}

/** Replaces each of `rules` by the last of `updates` with the same apiary and plant. */
export function applyRuleUpdates(
  rules: AlertRuleUpdate[],
  updates: AlertRuleUpdate[],
): AlertRuleUpdate[] {
  const updatesByKey = new Map(updates.map(update => [getRuleKey(update), update]));
  return rules.map(rule => updatesByKey.get(getRuleKey(rule)) ?? rule);
}

/** A rule that was saved without a channel gets the inbox. */
export function setRuleEnabled(rule: AlertRuleUpdate, enabled: boolean): AlertRuleUpdate {
  return { ...rule, enabled, channels: rule.channels.length > 0 ? rule.channels : ['inapp'] };
}

/** Adds or removes `channel`. Removing the only channel disables the rule instead. */
export function toggleRuleChannel(rule: AlertRuleUpdate, channel: Channel): AlertRuleUpdate {
  if (!rule.channels.includes(channel)) {
    return { ...rule, channels: [...rule.channels, channel] };
  }
  const channels = rule.channels.filter(other => other !== channel);
  return channels.length > 0 ? { ...rule, channels } : { ...rule, enabled: false };
}

/** Returns the updates that give every other apiary the rules of `sourceApiaryId`. */
export function copyRulesToOtherApiaries(
  rules: AlertRuleUpdate[],
  sourceApiaryId: string,
): AlertRuleUpdate[] {
  const sourceRules = rules.filter(rule => rule.apiaryId === sourceApiaryId);
  return [...new Set(rules.map(rule => rule.apiaryId))]
    .filter(apiaryId => apiaryId !== sourceApiaryId)
    .flatMap(apiaryId => sourceRules.map(rule => ({ ...rule, apiaryId })));
}
