import { useEffect, useEffectEvent, type ReactElement } from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Button from '../../components/Button';
import ProblemNotice from '../../components/ProblemNotice';
import { useAttempt } from '../../hooks/useAttempt';
import { providerBrowser } from '../../services/providerBrowser';
import type { ProviderVisit } from '../../services/ProviderVisit';
import { useApp } from '../../stores/context';
import {
  finishProviderSignIn,
  PROVIDER_NAMES,
  useProviders,
  visitProvider,
} from '../../stores/providerSignIn';

export default function ProviderButtons(): ReactElement {
  const app = useApp();
  const providers = useProviders();
  const signIn = useAttempt(async (visit: () => Promise<ProviderVisit | null>) =>
    finishProviderSignIn(app, await visit()),
  );

  const resume = useEffectEvent(() => {
    const visit = providerBrowser.takeReturn();
    if (visit) void signIn.run(async () => visit);
  });
  useEffect(() => resume(), []);

  return (
    <>
      <ProblemNotice error={signIn.error} />
      {providers.length > 0 && (
        <Box className="gap-3">
          {providers.map((provider) => (
            <Button
              key={provider}
              label={`Sign in with ${PROVIDER_NAMES[provider]}`}
              kind="outline"
              icon={provider}
              busy={signIn.busy}
              onPress={() => signIn.run(() => visitProvider(app, provider))}
            />
          ))}
          <Box className="flex-row items-center gap-3">
            <Box className="h-px flex-1 bg-line" />
            <AppText variant="caption" muted>
              or
            </AppText>
            <Box className="h-px flex-1 bg-line" />
          </Box>
        </Box>
      )}
    </>
  );
}
