import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SCREEN_INSET, spacing, TOUCH_TARGET } from '../../../theme/metrics';

/** Stays above the tab bar while Home scrolls, so that urgent help is always one press away. */
export function UrgentBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Button
        variant="outlined"
        tone="danger"
        isInBar
        icon="call-outline"
        label={t('care.home.urgent')}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.background,
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: spacing.sm,
  },
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
