import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../hooks/display';
import SplashScreen from '../screens/auth/SplashScreen';

interface ThemedNavigationProps<Params extends object> {
  links: () => LinkingOptions<Params>;
  children: ReactNode;
}

export default function ThemedNavigation<Params extends object>({
  links,
  children,
}: ThemedNavigationProps<Params>): ReactElement {
  const { scheme, page, card, ink, line } = useTheme();
  const [linking] = useState(links);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: page, card, text: ink, border: line },
    }),
    [scheme, page, card, ink, line],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      fallback={<SplashScreen />}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Fivefold`,
      }}>
      {children}
    </NavigationContainer>
  );
}
