import type { ReactElement } from 'react';
import type { HueName } from '../config/theme';
import { useTheme } from '../hooks/display';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  hue?: HueName;
  onward?: boolean;
  className?: string;
}

export default function TextLink({
  label,
  onPress,
  hue = 'amber',
  onward,
  className = 'self-start',
}: TextLinkProps): ReactElement {
  const { text } = useTheme()[hue];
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
