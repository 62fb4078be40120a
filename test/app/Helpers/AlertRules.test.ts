import {
  applyRuleUpdates,
  copyRulesToOtherApiaries,
  setRuleEnabled,
  toggleRuleChannel,
} from '../../../App/Helpers/AlertRules';
import type { AlertRuleUpdate } from '../../../App/Models/Generated/api';

function buildRule(fields: Partial<AlertRuleUpdate> = {}): AlertRuleUpdate {
  return { apiaryId: 'garden', plantId: 'cherry', enabled: true, channels: ['inapp'], ...fields };
}

test('the last update of a rule wins', () => {
  const updates = [buildRule({ enabled: false }), buildRule({ channels: ['push'] })];

  expect(applyRuleUpdates([buildRule()], updates)).toEqual([buildRule({ channels: ['push'] })]);
});

test('a rule without an update keeps its identity', () => {
  const rule = buildRule({ apiaryId: 'forest' });

  expect(applyRuleUpdates([rule], [buildRule()])[0]).toBe(rule);
});

test('enabling a rule without channels selects the inbox', () => {
  const rule = buildRule({ enabled: false, channels: [] });

  expect(setRuleEnabled(rule, true)).toMatchObject({ enabled: true, channels: ['inapp'] });
});

test('toggling a selected channel removes it', () => {
  const rule = buildRule({ channels: ['push', 'inapp'] });

  expect(toggleRuleChannel(rule, 'push').channels).toEqual(['inapp']);
});

test('removing the only channel disables the rule', () => {
  expect(toggleRuleChannel(buildRule(), 'inapp')).toMatchObject({
    enabled: false,
    channels: ['inapp'],
  });
});

test('copying gives the other apiaries the rules of the source', () => {
  const rules = [buildRule({ channels: ['push'] }), buildRule({ apiaryId: 'forest' })];

  expect(copyRulesToOtherApiaries(rules, 'garden')).toEqual([
    buildRule({ apiaryId: 'forest', channels: ['push'] }),
  ]);
});
