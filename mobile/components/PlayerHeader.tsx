import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/display';
import AppText from './AppText';
import IconButton from './IconButton';
import ProgressBar, { type ProgressBarProps } from './ProgressBar';

interface PlayerHeaderProps {
  eyebrow: string;
  title: string;
  trailing: ReactNode;
  progress: ProgressBarProps;
  onClose: () => void;
}

/** The top of a screen that shows one item at a time. */
export default function PlayerHeader({
  eyebrow,
  title,
  trailing,
  progress,
  onClose,
}: PlayerHeaderProps): ReactElement {
  const { cramped } = useLayout();
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" label="Close" onPress={onClose} />
        <View className="flex-1">
          <AppText variant="eyebrow" muted numberOfLines={2}>
            {eyebrow}
          </AppText>
          <AppText variant="heading" level={1}>
            {title}
          </AppText>
        </View>
        {!cramped && trailing}
      </View>
      {cramped && <View className="items-start">{trailing}</View>}
      <ProgressBar {...progress} />
    </View>
  );
}
