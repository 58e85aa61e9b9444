import { tzOffset } from '@date-fns/tz';
import ical from 'node-ical';

import { type Component, textOf } from './components';
import { FeedError } from './feed-error';

/** The zone that a TZID stands for. */
export type FindZone = (tzid: string) => string | undefined;

const IANA_ZONES = new Set(Intl.supportedValuesOf('timeZone'));

/** Working a zone out from its definition is slow, and no real calendar has more than a few. */
const MAX_UNUSUAL_ZONES = 20;

/** The name under which node-ical goes by a zone's definition. */
const DEFINED_ZONE = 'Customized Time Zone';

function written({ name, lines, children }: Component): string[] {
  const properties = lines.filter((line) => /^(DTSTART|TZOFFSET(FROM|TO))$/.test(line.name));
  return [
    `BEGIN:${name}`,
    `TZID:${DEFINED_ZONE}`,
    ...properties.map((line) => `${line.name}:${line.value}`),
    ...children.flatMap((child) => written({ ...child, children: [] })),
    `END:${name}`,
  ];
}

/** node-ical knows Windows's zone names, and can match a VTIMEZONE to a zone. It is shown one event to find out. */
function askLibrary(tzid: string, today: string, definition: string[] = []): string | undefined {
  const start = `DTSTART;TZID="${tzid}":${today.replaceAll('-', '')}T120000`;
  const lines = ['BEGIN:VCALENDAR', ...definition, 'BEGIN:VEVENT', 'UID:probe', start, 'END:VEVENT'];
  try {
    const { probe } = ical.sync.parseICS([...lines, 'END:VCALENDAR'].join('\n'));
    const zone = probe?.type === 'VEVENT' ? probe.start.tz : undefined;
    return zone && Number.isFinite(tzOffset(zone, new Date(today))) ? zone : undefined;
  } catch {
    return undefined;
  }
}

export function zoneFinder(definitions: Component[], today: string): FindZone {
  const unusual = new Map<string, string | undefined>();

  function workOut(tzid: string): string | undefined {
    if (unusual.size === MAX_UNUSUAL_ZONES) throw new FeedError('damaged');
    // Given one of Outlook's names for a custom zone, node-ical would answer with the process's own.
    const byName = /^(tzone|Customized|\(no TZ)/.test(tzid) ? undefined : askLibrary(tzid, today);
    const definition = definitions.find((zone) => textOf(zone, 'TZID') === tzid);
    return byName ?? (definition && askLibrary(DEFINED_ZONE, today, written(definition)));
  }

  return (tzid) => {
    // Some writers put a path before the name: `/mozilla.org/20050126_1/Europe/Paris`.
    const name = tzid.startsWith('/') ? tzid.split('/').slice(-2).join('/') : tzid;
    if (IANA_ZONES.has(name)) return name;
    if (!unusual.has(tzid)) unusual.set(tzid, workOut(tzid));
    return unusual.get(tzid);
  };
}
