// Splits iCalendar text into components and leaves every value as written. A full parser will not do here:
// those at hand merge events that share a UID, read dates in the process's zone, and pass over a cut-off end.

import { FeedError } from './feed-error';

export interface Line {
  name: string;
  /** As written, with the semicolons. */
  parameters: string;
  value: string;
}

export interface Component {
  name: string;
  lines: Line[];
  children: Component[];
}

const LINE_START = /^([\w-]+)((?:;(?:"[^"]*"|[^":]){0,500})?):/;

const EVENT_PROPERTY =
  /^(BEGIN|END|UID|DT(START|END|STAMP)|DURATION|SUMMARY|STATUS|SEQUENCE|RRULE|RDATE|EXDATE|RECURRENCE-ID|LOCATION|URL|CLASS|TRANSP|CREATED|LAST-MODIFIED|ORGANIZER|ATTENDEE|CATEGORIES|X-[\w-]+)$/;

/** Some sites let a description spill over raw line breaks, where `Status: paid` is prose and no property. */
function isProse(writtenName: string, value: string): boolean {
  const name = writtenName.toUpperCase();
  return !EVENT_PROPERTY.test(name) || (name !== writtenName && value.startsWith(' '));
}

function contentLines(text: string): Line[] {
  const lines: Line[] = [];
  for (const written of text
    .replace(/\r\n?/g, '\n')
    .replace(/\n\n?[ \t]/g, '')
    .split('\n')) {
    const [start = '', name = '', parameters = ''] = LINE_START.exec(written) ?? [];
    const value = written.slice(start.length);
    const previous = lines.at(-1);
    if (previous?.name === 'DESCRIPTION' && isProse(name, value)) previous.value += `\n${written}`;
    else if (name) lines.push({ name: name.toUpperCase(), parameters, value: value.trim() });
  }
  return lines;
}

/** The calendars in a text, of which there is usually one. Throws unless each is whole. */
export function parseCalendars(text: string): Component[] {
  const body = text.trim();
  if (!/^BEGIN:VCALENDAR/i.test(body)) throw new FeedError('notCalendar');

  const calendars: Component[] = [];
  const open: Component[] = [];
  for (const line of contentLines(body)) {
    if (line.name === 'BEGIN') {
      const component = { name: line.value.toUpperCase(), lines: [], children: [] };
      const parent = open.at(-1);
      if (component.name === 'VEVENT' && parent?.name !== 'VCALENDAR') throw new FeedError('damaged');
      (parent?.children ?? calendars).push(component);
      open.push(component);
    } else if (line.name === 'END') {
      if (open.pop()?.name !== line.value.toUpperCase()) throw new FeedError('damaged');
    } else {
      open.at(-1)?.lines.push(line);
    }
  }
  if (open.length > 0) throw new FeedError('damaged');
  return calendars;
}

export function lineOf({ lines }: Component, name: string): Line | undefined {
  return lines.find((line) => line.name === name);
}

/** A text property with its escapes undone, or '' without one. */
export function textOf(component: Component, name: string): string {
  const written = lineOf(component, name)?.value ?? '';
  return written.replace(/\\([\\;,n])/gi, (_, escaped: string) => (/n/i.test(escaped) ? '\n' : escaped));
}
