import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { radius, spacing, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../surfaces/Icon';
import { AppText } from '../text/AppText';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

export function Banner({ message, tone = 'primary', icon, children }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }]}>
      <View style={styles.row}>
        <Icon
          name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'}
          color={foreground}
          size={20}
        />
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="captionStrong"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.field,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', gap: 10 },
  message: { flex: 1, minWidth: 0 },
});
