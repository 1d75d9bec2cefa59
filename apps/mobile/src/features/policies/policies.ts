import { router } from 'expo-router';

import type { UiLanguage } from '@/api/generated/endpoints.schemas';
import policyData from '@/api/generated/policies.json';
import { getLanguage } from '@/i18n';

export type PolicyName = 'safety' | 'rules' | 'privacy';

type Translations = Record<UiLanguage, string>;

export interface PolicySection {
  heading: Translations;
  points: Translations[];
}

interface Policy {
  title: Translations;
  summary: Translations;
  /** In display order, by topic. */
  sections: Record<string, PolicySection>;
}

export function getPolicy(name: PolicyName): Policy {
  return policyData.documents[name];
}

export function getPolicyTitle(name: PolicyName): string {
  return getPolicy(name).title[getLanguage()];
}

export function openPolicy(name: PolicyName): void {
  router.push(`/policies/${name}`);
}
