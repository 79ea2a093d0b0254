import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const ADDRESS = /[^\s<>"]{1,64}@[^\s<>"]+/g;

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        // Drivers attach the failing row or recipient to an error, and those must stay out of logs.
        err: (error: Error & { code?: string }) => ({
          code: error.code,
          stack: error.stack?.replace(ADDRESS, '[address]'),
        }),
      },
    },
    destination,
  );
}
