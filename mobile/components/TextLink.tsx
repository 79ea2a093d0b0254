import type { ReactElement } from 'react';
import { useTheme } from '../hooks/display';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: string;
  onward?: boolean;
  className?: string;
}

export default function TextLink({
  label,
  onPress,
  color,
  onward,
  className = 'self-start',
}: TextLinkProps): ReactElement {
  const { amber } = useTheme();
  const text = color ?? amber.text;
  return (
    <Tappable
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-md ${className}`}>
      <AppText variant="strong" color={text} className="shrink">
        {label}
      </AppText>
      {onward && <Icon name="arrow-right" color={text} size={18} />}
    </Tappable>
  );
}
