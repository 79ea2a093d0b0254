import { spawn, type ChildProcess } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

interface ExpoOptions {
  port: number;
  serverPort: number;
  forPhone: boolean;
}

const beside = (path: string): string => join(import.meta.dirname, path);

/** Starts Expo on the dev entry in ./app. */
export function startExpo({ port, serverPort, forPhone }: ExpoOptions): ChildProcess {
  // Expo takes its page only from inside the project.
  cpSync(beside('../mobile/public'), beside('app/public'), { recursive: true });
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cli, 'start', '--port', String(port), forPhone ? '--lan' : '--localhost'],
    {
      cwd: beside('app'),
      // Expo draws its QR code only when it has the terminal.
      stdio: forPhone ? 'inherit' : ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_PORT: String(serverPort),
        ...(!forPhone && { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }),
      },
    },
  );
}
