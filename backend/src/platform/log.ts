import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

// Links, e-mail addresses, tokens, and runs of digits such as phone numbers and codes.
const PRIVATE = /\w+:\/\/\S+|[^\s<]+@[^\s>]+|(?=[\w-]*[A-Z\d])[\w-]{32,}|\+?\d[\d ]{2,}\d/g;

/** Libraries put query values, recipients and request addresses on their errors, so only these parts are logged. */
function describeError(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.slice(0, 500).replace(PRIVATE, '[hidden]'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => /^\s+at /.test(line))
      .join('\n'),
  };
}

/** Log an error as `log.error({ err }, 'what failed')`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
