import { StyleSheet } from 'react-native';

import { Card } from '../../../components/surfaces/Card';
import { AppText } from '../../../components/text/AppText';
import { Overline } from '../../../components/text/Overline';
import { spacing } from '../../../theme/metrics';

interface NoteCardProps {
  title: string;
  text: string;
}

/** Text that the practice wrote. */
export function NoteCard({ title, text }: NoteCardProps) {
  return (
    <Card tone="primary" style={styles.card}>
      <Overline color="primary">{title}</Overline>
      <AppText selectable hasOwnDirection>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
