import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../components/layout/SectionHeading';
import { ConfirmationSheet } from '../../components/overlays/ConfirmationSheet';
import { useOverlays } from '../../components/overlays/OverlayProvider';
import { Card } from '../../components/surfaces/Card';
import { Icon } from '../../components/surfaces/Icon';
import { AppText } from '../../components/text/AppText';
import { EXTERNAL_LINKS } from '../../content/externalLinks';
import { useExternalApps } from '../../hooks/device/useExternalApps';
import { isolateLeftToRight } from '../../i18n/textTransforms';
import { spacing } from '../../theme/metrics';

export function ExternalLinks() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { openBrowser } = useExternalApps();
  const [selectedHost, setSelectedHost] = useState<string | null>(null);

  function openWebsite(host: string) {
    setSelectedHost(null);
    openBrowser(`https://${host}/`).catch(() =>
      showToast(t('extras.leaving.failed', { host: isolateLeftToRight(host) }), 'error'),
    );
  }

  return (
    <>
      <SectionHeading>{t('extras.links.title')}</SectionHeading>
      <View style={styles.row}>
        {EXTERNAL_LINKS.map(({ key, icon, host }) => (
          <Card
            key={key}
            accessibilityLabel={t(`extras.links.${key}`)}
            onPress={() => setSelectedHost(host)}
            style={styles.tile}
          >
            <Icon name={icon} color="primary" size={24} />
            <AppText variant="captionStrong" align="center">
              {t(`extras.links.${key}`)}
            </AppText>
          </Card>
        ))}
      </View>
      {selectedHost !== null && (
        <ConfirmationSheet
          isOpen
          icon="open-outline"
          title={t('extras.leaving.title')}
          message={t('extras.leaving.body', { host: isolateLeftToRight(selectedHost) })}
          confirmLabel={t('extras.leaving.confirm')}
          onConfirm={() => openWebsite(selectedHost)}
          onClose={() => setSelectedHost(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A tile is as wide as its label, so a long word or large text wraps the row and not the word.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
