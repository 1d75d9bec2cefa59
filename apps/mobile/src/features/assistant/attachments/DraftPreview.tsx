import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AssistantDraft } from '@/api/generated/endpoints.schemas';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { findCity } from '@/features/cities/cities';
import { formatPhoneNumber } from '@/features/contacts/phoneNumbers';
import { buildPostTags } from '@/features/posts/postLabels';
import { PostPrice } from '@/features/posts/PostPrice';
import { formatRegion } from '@/features/posts/searchLabels';
import { spacing } from '@/theme';

import { DetailLine } from './DetailLine';

/** Shows every value that publishing would make public. */
export function DraftPreview({ draft }: { draft: AssistantDraft }): ReactElement {
  const { t } = useTranslation();
  const city = findCity(draft.cityId);
  if (!city) throw new Error(`draft.cityId ${draft.cityId} is not a bundled city.`);
  const summary = { ...draft, currency: city.currency };
  const tags = buildPostTags(summary, t);
  const { contactPhone, contactWhatsapp, contactWechat, contactEmail } = draft;

  return (
    <View style={styles.preview}>
      <View style={styles.tags}>
        <Tag tone="warning" label={t('assistant.draft.status')} />
      </View>
      <Text variant="headline">{draft.title}</Text>
      <PostPrice post={summary} variant="display" />
      <View style={styles.tags}>
        {/* The second tag of a help post counts its answers. */}
        {(draft.category === 'help' ? tags.slice(0, 1) : tags).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      {Boolean(draft.body) && (
        <Text variant="label" weight="regular">
          {draft.body}
        </Text>
      )}
      <View style={styles.details}>
        <DetailLine icon={MapPin} text={formatRegion(city.id, draft.district, t)} />
        {contactPhone && <DetailLine icon={Phone} text={formatPhoneNumber(contactPhone)} />}
        {contactWhatsapp && (
          <DetailLine
            icon={MessageCircle}
            text={`${t('contacts.method.whatsapp')} ${formatPhoneNumber(contactWhatsapp)}`}
          />
        )}
        {contactWechat && (
          <DetailLine
            icon={MessagesSquare}
            text={`${t('contacts.method.wechat')} ${contactWechat}`}
          />
        )}
        {contactEmail && <DetailLine icon={Mail} text={contactEmail} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  details: { gap: spacing.xs, marginTop: 2 },
});
