import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/text/AppText';
import { getFetalLength, getFetalWeight } from '../../content/fetalSize';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';

export function Measurements({ completedWeeks }: { completedWeeks: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Latin digits in every language, like the app's dates and week numbers.
  const numberLocale = `${useLanguage()}-u-nu-latn`;
  const length = getFetalLength(completedWeeks);
  const grams = getFetalWeight(completedWeeks);
  if (!length) return null;

  return (
    <View style={styles.row}>
      <Measurement
        label={t(`extras.size.${length.measure}`)}
        value={t('extras.size.centimeters', {
          value: length.centimeters.toLocaleString(numberLocale),
        })}
      />
      {grams !== null && (
        <Measurement
          label={t('extras.size.weight')}
          value={t('extras.size.grams', { value: grams.toLocaleString(numberLocale) })}
        />
      )}
    </View>
  );
}

function Measurement({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible accessibilityLabel={`${label}, ${value}`} style={styles.measurement}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    paddingTop: spacing.md,
  },
  measurement: { flexGrow: 1, flexShrink: 1 },
}));
