import { atLocalTime } from '../time';
import type { Command } from './commands';
import type { Answer } from './shapes';

/** The command that an answer stands for, without its version: a series' other dates have their own. */
export function commandFor(answer: Answer, cleaningId: string, timeZone: string): Command {
  switch (answer.answer) {
    case 'propose':
      return {
        type: 'propose',
        cleaningId,
        note: answer.note,
        start: atLocalTime(answer.day, answer.time, timeZone),
      };
    case 'decline':
      return { type: 'decline', cleaningId, note: answer.note };
    default:
      return { type: answer.answer, cleaningId };
  }
}
