import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../surfaces/Icon';
import { AppText } from './AppText';

interface FootnoteProps {
  icon: IconName;
  children: string;
}

export function Footnote({ icon, children }: FootnoteProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textSecondary" size={20} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, minWidth: 0 },
});
