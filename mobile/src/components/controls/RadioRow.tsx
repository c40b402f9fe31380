import { useHaptics } from '../../hooks/device/useHaptics';
import { Icon } from '../surfaces/Icon';
import { ListRow, type ListRowProps } from '../surfaces/ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  const { playSelection } = useHaptics();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playSelection();
        onSelect();
      }}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'inputBorder'}
          size={24}
        />
      }
    />
  );
}
