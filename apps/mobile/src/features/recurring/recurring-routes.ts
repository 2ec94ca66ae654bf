import { router } from 'expo-router';

/** Without `ruleId`, the editor creates a rule. */
export function openRuleEditor(ruleId?: string): void {
  router.navigate({ pathname: '/recurring-editor', params: { ruleId } });
}
