import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import type { IconName } from '../../../components/surfaces/Icon';
import { IconSquare } from '../../../components/surfaces/IconSquare';
import { AppText } from '../../../components/text/AppText';
import { Heading } from '../../../components/text/Heading';
import { spacing } from '../../../theme/metrics';

interface GalleryMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Replaces a photo that cannot be shown. */
export function GalleryMessage({ icon, title, message, children }: GalleryMessageProps) {
  useAnnouncement(title);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <IconSquare icon={icon} tone="neutral" size={56} />
      <Heading align="center">{title}</Heading>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  message: { marginBottom: spacing.sm },
});
