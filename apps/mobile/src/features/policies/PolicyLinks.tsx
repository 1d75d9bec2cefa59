import type { ReactElement, ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme';

import { getPolicyTitle, openPolicy, type PolicyName } from './policies';
import { contactSupport } from './support';

/** The footer of the sign-in screen. */
export function PolicyLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        <Trans
          t={t}
          i18nKey="policies.agreement"
          components={{
            rules: <InlineLink policyName="rules" />,
            privacy: <InlineLink policyName="privacy" />,
          }}
        />
      </Text>
      <View style={styles.links}>
        <FooterLink label={getPolicyTitle('safety')} onPress={() => openPolicy('safety')} />
        <FooterLink label={t('policies.support.contact')} onPress={contactSupport} />
      </View>
    </View>
  );
}

function InlineLink(props: { policyName: PolicyName; children?: ReactNode }): ReactElement {
  return (
    <Text
      role="link"
      variant="caption"
      weight="semibold"
      color="accent"
      onPress={() => openPolicy(props.policyName)}
    >
      {props.children}
    </Text>
  );
}

function FooterLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Text variant="caption" weight="semibold" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
