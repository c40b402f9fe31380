import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/controls/IconButton';
import { BarText } from '../../../components/text/BarText';
import { spacing, TOUCH_TARGET } from '../../../theme/metrics';

interface ViewerHeaderProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  action?: ReactNode;
}

export function ViewerHeader({ title, subtitle, onClose, action }: ViewerHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      <IconButton
        variant="plain"
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
      <View style={styles.texts}>
        <BarText role="heading" variant="label" align="center" numberOfLines={2}>
          {title}
        </BarText>
        <BarText variant="caption" color="textSecondary" align="center">
          {subtitle}
        </BarText>
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  action: { width: TOUCH_TARGET },
});
