import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '@/api/generated/endpoints.schemas';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { getLanguage } from '@/i18n';
import { DAY_MS, formatAge } from '@/i18n/dates';
import { spacing } from '@/theme';

const NEW_MEMBER_PERIOD_MS = 7 * DAY_MS;

interface PosterProps {
  user: PublicUser;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function Poster({ user, children }: PosterProps): ReactElement {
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
      {children}
    </View>
  );
}

/** Gives the exact age of a new account, which the month alone would hide from a wary reader. */
function formatMembership(createdAt: string, t: TFunction): string {
  const joinDate = new Date(createdAt);
  if (Date.now() - joinDate.getTime() < NEW_MEMBER_PERIOD_MS) {
    return t('postDetail.newMember', { age: formatAge(createdAt) });
  }
  const date = joinDate.toLocaleDateString(getLanguage(), { year: 'numeric', month: 'long' });
  return t('postDetail.memberSince', { date });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexBasis: '40%' },
});
