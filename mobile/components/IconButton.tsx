import type { ReactElement } from 'react';
import type { IconName } from '../config/icons';
import { useTheme } from '../hooks/display';
import Icon from './Icon';
import Tappable from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** No ground of its own, for use inside a field or row. */
  bare?: boolean;
}

export default function IconButton({ icon, label, onPress, bare }: IconButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className={`size-11 items-center justify-center rounded-xl ${bare ? '' : 'bg-well'}`}>
      <Icon name={icon} color={bare ? theme.muted : theme.ink} />
    </Tappable>
  );
}
