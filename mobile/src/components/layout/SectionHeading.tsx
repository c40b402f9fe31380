import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Heading } from '../text/Heading';

export function SectionHeading({ children }: { children: string }) {
  return <Heading style={styles.heading}>{children}</Heading>;
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
