import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '@/api/generated/endpoints.schemas';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { getLanguage } from '@/i18n';
import { DAY_MS, formatAge } from '@/i18n/dates';
import { spacing } from '@/theme';

const NEW_MEMBER_PERIOD_MS = 7 * DAY_MS;

export function Poster({ user }: { user: PublicUser }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Avatar name={user.displayName} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatMembership(user.createdAt, t)}
        </Text>
      </View>
    </View>
  );
}

/** A new account shows its exact age, which helps the reader judge the risk of a scam. */
function formatMembership(createdAt: string, t: TFunction): string {
  const joinDate = new Date(createdAt);
  if (Date.now() - joinDate.getTime() < NEW_MEMBER_PERIOD_MS) {
    return t('postDetail.newMember', { age: formatAge(createdAt) });
  }
  const date = joinDate.toLocaleDateString(getLanguage(), { year: 'numeric', month: 'long' });
  return t('postDetail.memberSince', { date });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
