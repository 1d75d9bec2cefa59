import Apple from 'lucide-react-native/icons/apple';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getLanguage } from '@/i18n';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

const LABELS = { zh: '通过 Apple 继续', en: 'Continue with Apple', es: 'Continuar con Apple' };

/** Resembles the button that iOS draws. */
export function AppleSignInButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon isFilled icon={Apple} color="surface" />
      <Text variant="subhead" weight="medium" color="surface">
        {LABELS[getLanguage()]}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
}));
