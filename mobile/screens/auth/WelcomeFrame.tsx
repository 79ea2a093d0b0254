import type { PropsWithChildren, ReactElement } from 'react';
import Box from '../../components/Box';
import Screen from '../../components/Screen';
import { useLayout, useTheme } from '../../hooks/display';

/** The page behind the screens that come before the Hub, with its two soft circles. */
export default function WelcomeFrame({ children }: PropsWithChildren): ReactElement {
  const { amber, violet } = useTheme();
  const size = useLayout().wide ? 560 : 280;
  const circle = { width: size, height: size };
  return (
    <Box className="flex-1 bg-page">
      <Box className="absolute inset-0 overflow-hidden">
        <Box
          className="absolute rounded-full"
          style={{ ...circle, top: -size / 3, right: -size / 3, backgroundColor: amber.tint }}
        />
        <Box
          className="absolute rounded-full"
          style={{ ...circle, bottom: -size / 2, left: -size / 2, backgroundColor: violet.tint }}
        />
      </Box>
      <Screen centred>{children}</Screen>
    </Box>
  );
}
