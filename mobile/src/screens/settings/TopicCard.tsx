import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/surfaces/Card';
import type { IconName } from '../../components/surfaces/Icon';
import { IconSquare } from '../../components/surfaces/IconSquare';
import { AppText } from '../../components/text/AppText';
import { Heading } from '../../components/text/Heading';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useIsCompactLayout } from '../../theme/useIsCompactLayout';

interface TopicCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}

export function TopicCard({ icon, tone, title, body }: TopicCardProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isCompact && <IconSquare icon={icon} tone={tone} />}
        <Heading variant="cardTitle" style={styles.title}>
          {title}
        </Heading>
      </View>
      <AppText color="textSecondary">{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
