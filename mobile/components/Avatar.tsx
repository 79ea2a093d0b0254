import type { ReactElement } from 'react';
import { initials } from '@fivefold/core/names';
import { INK } from '../config/theme';
import AppText from './AppText';
import Gradient from './Gradient';

interface AvatarProps {
  name: string;
}

export default function Avatar({ name }: AvatarProps): ReactElement {
  return (
    <Gradient
      hue="amber"
      aria-hidden
      className="min-h-14 min-w-14 rotate-3 items-center justify-center rounded-card px-1.5">
      <AppText variant="heading" color={INK}>
        {initials(name)}
      </AppText>
    </Gradient>
  );
}
