import { describe, expect, test } from 'vitest';

import { dropPlace, linesOf } from '@/components/checklists/lines';
import { isDue } from '@/contract/checklists/due';
import { libraryKey } from '@/contract/checklists/library';
import { withTaskMoved } from '@/contract/checklists/placing';
import type { Room } from '@/contract/checklists/shapes';
import { language } from '@/contract/shapes';
import { roomName, taskTitle } from '@/locales/checklist-words';
import { translations, translatorFor } from '@/locales/translator';

describe('due tasks', () => {
  const visit = { day: '2027-03-31', pet: false, baby: false };

  test.each([
    ['every', '2027-03-31', true],
    ['weekly', null, true],
    ['weekly', '2027-03-25', false],
    ['weekly', '2027-03-24', true],
    ['monthly', null, true],
    ['monthly', '2027-03-02', false],
    ['monthly', '2027-03-01', true],
  ] as const)('on 31 March, %s and last done %s: %s', (frequency, lastDoneOn, due) => {
    expect(isDue({ frequency, lastDoneOn }, visit)).toBe(due);
  });

  test.each([
    ['pet', 'baby'],
    ['baby', 'pet'],
  ] as const)('a %s task follows its own flag', (frequency, other) => {
    expect(isDue({ frequency, lastDoneOn: visit.day }, { ...visit, [frequency]: true })).toBe(true);
    expect(isDue({ frequency, lastDoneOn: null }, { ...visit, [other]: true })).toBe(false);
  });
});

describe('the library', () => {
  test.each(language.options)('has 60 or more tasks, each with a title of its own in %s', (code) => {
    const titles = translations[code].library.tasks;
    expect(Object.keys(titles)).toEqual(libraryKey.options);
    expect(new Set(Object.values(titles)).size).toBe(libraryKey.options.length);
    expect(libraryKey.options.length).toBeGreaterThanOrEqual(60);
  });

  test('its words are the reader’s, and typed words are left alone', () => {
    const t = translatorFor('de');
    expect(taskTitle(t, { key: 'mop' })).toBe('Böden wischen');
    expect(roomName(t, { key: 'bedroom', number: 2 })).toBe('Schlafzimmer 2');
    expect(taskTitle(t, 'mop')).toBe('mop');
    expect(taskTitle(t, { key: 'fromALaterRelease' })).toBe(t('library.newerTask'));
  });
});

describe('dropping a task', () => {
  const room = (id: string, tasks: string): Room => ({
    id,
    name: id,
    kind: null,
    tasks: [...tasks].map((title) => ({
      id: title,
      title,
      libraryKey: null,
      frequency: 'every',
      photoRequired: false,
      lastDoneOn: null,
    })),
  });
  const rooms = [room('A', 'xy'), room('B', ''), room('C', 'z')];

  test.each([
    [1, 2, 'AyxBCz'],
    [2, 0, 'AyxBCz'],
    [1, 3, 'AyBxCz'],
    [1, 5, 'AyBCzx'],
    [5, 4, 'AxyBzC'],
    [5, 3, 'AxyzBC'],
  ])('in AxyBCz, line %i dropped at %i gives %s', (from, to, order) => {
    const place = dropPlace(linesOf(rooms), from, to);
    const moved = place ? withTaskMoved(rooms, 'AxyBCz'.charAt(from), place) : [];
    expect(
      linesOf(moved)
        .map((line) => (line.task ?? line.room).id)
        .join(''),
    ).toBe(order);
  });
});
