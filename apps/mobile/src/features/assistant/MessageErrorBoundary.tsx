import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { i18n } from '@/i18n';
import { getServices } from '@/services/registry';
import { spacing } from '@/theme';

/** Keeps the rest of the conversation usable when one message fails to render. */
export class MessageErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    getServices().crashReporter.recordError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Banner
        tone="neutral"
        icon={TriangleAlert}
        message={i18n.t('assistant.renderFailed')}
        style={styles.banner}
      />
    );
  }
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.sm },
});
