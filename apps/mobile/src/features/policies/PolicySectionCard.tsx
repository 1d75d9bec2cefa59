import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Server from 'lucide-react-native/icons/server';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UiLanguage } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing, type Tone } from '@/theme';

import type { PolicySection } from './policies';

const TILES_BY_TOPIC: Record<string, { icon: LucideIcon; tone: Tone }> = {
  jobs: { icon: BriefcaseBusiness, tone: 'job' },
  rentals: { icon: BedDouble, tone: 'accent' },
  items: { icon: ShoppingBag, tone: 'success' },
  money: { icon: Wallet, tone: 'warning' },
  recovery: { icon: LifeBuoy, tone: 'danger' },
  honesty: { icon: BadgeCheck, tone: 'success' },
  respect: { icon: HeartHandshake, tone: 'help' },
  prohibited: { icon: Ban, tone: 'danger' },
  reports: { icon: Flag, tone: 'warning' },
  account: { icon: UserRound, tone: 'accent' },
  public: { icon: Eye, tone: 'job' },
  device: { icon: Smartphone, tone: 'success' },
  models: { icon: Sparkles, tone: 'help' },
  providers: { icon: Server, tone: 'neutral' },
  choices: { icon: SlidersHorizontal, tone: 'accent' },
};

interface PolicySectionCardProps {
  topic: string;
  section: PolicySection;
  language: UiLanguage;
}

export function PolicySectionCard({
  topic,
  section,
  language,
}: PolicySectionCardProps): ReactElement {
  const tile = TILES_BY_TOPIC[topic];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {tile && <IconTile size={36} {...tile} />}
        <Text role="heading" variant="headline" style={styles.text}>
          {section.heading[language]}
        </Text>
      </View>
      {section.points.map((point) => (
        <View key={point.en} style={styles.point}>
          <Text aria-hidden color="textSecondary">
            •
          </Text>
          <Text selectable style={styles.text}>
            {point[language]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
