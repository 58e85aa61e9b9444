import type { ErrorEvent } from '@sentry/react-native';

const HIDDEN = '[hidden]';

/** In order: an earlier pattern takes out what a later one would only cut into. */
const SECRETS: [pattern: RegExp, replacement: string][] = [
  // Offer links, signed media addresses and calendar feeds carry their secret after the host.
  [/\b((?:https?|wss?|webcal|stayswept):\/\/)(?:[^\s/@]*@)?([^\s/?#]*)\S*/gi, `$1$2/${HIDDEN}`],
  [/\/o\/[\w-]+/g, `/o/${HIDDEN}`],
  [/\bBearer\s+\S+/gi, `Bearer ${HIDDEN}`],
  // An entry code can be any text, so all that follows its name goes.
  [/((?:code|token|phone|key|secret)["']?\s*[:=]|entry.?code\b).*/gi, `$1 ${HIDDEN}`],
  [/[\w.+-]{1,64}@[\w.-]+/g, HIDDEN],
  [/[\w-]{32,}/g, HIDDEN],
  [/\+?\(?\d[\d\s().-]{4,}\d/g, HIDDEN],
  [/[\w#*]*\d{3,}[\w#*]*/g, HIDDEN],
];

function scrub(text: string | undefined): string | undefined {
  return text && SECRETS.reduce((rest, [pattern, replacement]) => rest.replace(pattern, replacement), text);
}

/** A crash report without anything that names a person or opens a door or an account. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    extra: undefined,
    transaction: undefined,
    message: scrub(event.message),
    request: event.request && { url: scrub(event.request.url) },
    breadcrumbs: undefined,
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({ ...exception, value: scrub(exception.value) })),
    },
  };
}
