import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/surfaces/Badge';
import { Card } from '../../../components/surfaces/Card';
import type { IconName } from '../../../components/surfaces/Icon';
import { IconSquare } from '../../../components/surfaces/IconSquare';
import { AppText } from '../../../components/text/AppText';
import { joinLabelParts } from '../../../i18n/textTransforms';
import type { Tone } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { useIsNarrowLayout } from '../../../theme/useIsCompactLayout';

interface HomeTileProps {
  title: string;
  summary: string;
  icon: IconName;
  tone: Tone;
  newCount?: number;
  onPress: () => void;
}

export function HomeTile({ title, summary, icon, tone, newCount = 0, onPress }: HomeTileProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const newText = newCount > 0 ? t('care.home.newCount', { count: newCount }) : null;
  return (
    <Card
      accessibilityLabel={joinLabelParts(title, summary, newText)}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.top}>
        <IconSquare icon={icon} tone={tone} size={38} />
        {newText !== null && <Badge label={newText} tone="accent" />}
      </View>
      <AppText variant={isNarrow ? 'cardTitleSmall' : 'cardTitle'}>{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {summary}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: spacing.md },
  top: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs, marginBottom: 6 },
});
