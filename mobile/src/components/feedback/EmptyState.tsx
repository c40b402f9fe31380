import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationSource } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';
import { Illustration } from '../surfaces/Illustration';
import { AppText } from '../text/AppText';
import { Heading } from '../text/Heading';

interface EmptyStateProps {
  illustration: IllustrationSource;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration source={illustration} width={200} style={styles.illustration} />
      <Heading align="center" style={styles.text}>
        {title}
      </Heading>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
  illustration: { alignSelf: 'center', marginBottom: spacing.xs },
  text: { paddingHorizontal: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
