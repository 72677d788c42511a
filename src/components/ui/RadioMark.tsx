import { Icon } from './Icon';

interface RadioMarkProps {
  isSelected: boolean;
}

export function RadioMark({ isSelected }: RadioMarkProps) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="user" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="neutral" />
  );
}
