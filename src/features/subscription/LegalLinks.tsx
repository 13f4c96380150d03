import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { legalPages } from '@/platform/build-settings';
import { Button, Row, Section, toast } from '@/ui';

/** Both stores want these two pages within reach of the offer, and inside the app. */
function useLegalLinks(): { label: string; onPress(): void }[] {
  const { t } = useTranslation();
  return (['terms', 'privacy'] as const).map((page) => ({
    label: t(`subscription.legal.${page}`),
    onPress: () =>
      void Linking.openURL(legalPages[page]).catch(() =>
        toast(t('subscription.legal.notOpened'), { message: legalPages[page], problem: true }),
      ),
  }));
}

export function LegalLinks(): ReactNode {
  return (
    <View style={styles.links}>
      {useLegalLinks().map((link) => (
        <Button key={link.label} kind="plain" role="link" {...link} />
      ))}
    </View>
  );
}

export function LegalRows(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('subscription.legal.title')}>
      {useLegalLinks().map((link) => (
        <Row key={link.label} glyph={ExternalLink} role="link" {...link} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
