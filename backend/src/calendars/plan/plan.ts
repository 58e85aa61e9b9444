// The planner is pure: what is stored, a revision such as a new reading, and the time give all that is to be written.

import type { Command } from '@/contract/cleanings/commands';

import { planCleanings } from './cleanings';
import { markEchoes } from './echoes';
import { openQuestions, type Question } from './questions';
import type { Calendars, Setting, Stored } from './state';

/** A change to what is known of a property's calendars, by a reading or by a person. */
export type Revision = (calendars: Calendars, setting: Setting) => Calendars;

export interface Plan extends Calendars {
  commands: Command[];
  questions: Question[];
}

export function plan(stored: Stored, revise: Revision, setting: Setting): Plan {
  const revised = markEchoes(revise(stored, setting), setting);
  if (setting.property.archivedAt) return { ...revised, commands: [], questions: [] };
  return {
    sources: revised.sources,
    ...planCleanings(stored, revised.bookings, setting),
    questions: openQuestions(revised, stored.cleanings, setting.today),
  };
}
