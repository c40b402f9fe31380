import { useTranslation } from 'react-i18next';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { useHaptics } from '../../hooks/device/useHaptics';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CHIP_MAX_FONT_SCALE, radius, TOUCH_TARGET } from '../../theme/metrics';

interface WeekChipProps {
  week: number;
  isSelected: boolean;
  /** On a card the chip is tinted, or it would vanish. */
  isOnCard?: boolean;
  onSelect: (week: number) => void;
}

export function WeekChip({ week, isSelected, isOnCard, onSelect }: WeekChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playSelection } = useHaptics();
  return (
    <Touchable
      accessibilityLabel={t('extras.week', { week })}
      aria-selected={isSelected}
      onPress={() => {
        playSelection();
        onSelect(week);
      }}
      style={[styles.chip, isOnCard && styles.tinted, isSelected && styles.selected]}
    >
      <AppText
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        testID="chip-text"
        maxFontSizeMultiplier={CHIP_MAX_FONT_SCALE}
      >
        {week}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  tinted: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
}));
