import { describe, expect, it } from 'vitest';

import { smsText } from '@/backend/src/delivery/sms-text';
import { destinationOf } from '@/contract/notices/destination';
import { noticeKind } from '@/contract/notices/kinds';
import type { Notice } from '@/contract/notices/shapes';
import { language } from '@/contract/shapes';
import { formatterFor } from '@/locales/format';
import { html } from '@/locales/html';
import { wordNotice } from '@/locales/notice-words';
import { translatorFor } from '@/locales/translator';

const job = {
  cleaningId: 'c1',
  propertyId: 'p1',
  propertyName: 'Harbour Loft',
  timeZone: 'Europe/Lisbon',
  start: '2027-03-10T11:00:00.000Z',
};

const aNotice = (kind, more = {}): Notice => ({
  id: 'n1',
  kind,
  createdAt: job.start,
  read: false,
  organisationId: 'o1',
  organisationName: 'Tagus Stays',
  personId: 'm1',
  personName: 'Inês',
  count: 1,
  subjects: [job],
  ...more,
});

const words = (notice, reader) =>
  wordNotice(notice, { t: translatorFor(reader), format: formatterFor(reader), mostLines: 1 });

describe('a notice in words', () => {
  it.each(language.options)('has a whole title for every kind in %s', (reader) => {
    for (const kind of noticeKind.options) {
      for (const count of [1, 2]) {
        const { title } = words(aNotice(kind, { count, subjects: [{ ...job, label: 'Soap' }] }), reader);
        expect(title).not.toMatch(/notices\.|[{}]/);
      }
    }
  });

  it('calls a deleted account a former member', () => {
    expect(words(aNotice('accepted', { personName: null }), 'en').title).toBe(
      'Former member accepted the job',
    );
  });

  it('fits an offer in one part of an SMS', () => {
    const link = `https://stayswept.example/o/${'x'.repeat(20)}`;
    const text = smsText({ language: 'en', notices: [aNotice('offered')], link, answers: true });
    expect(text).toMatch(/^[ -~\n]{1,160}$/);
  });
});

describe('where a notice leads', () => {
  const two = { subjects: [job, { ...job, cleaningId: 'c2' }] };

  it.each([
    ['offered', {}, '/offers/c1'],
    ['offered', two, '/today'],
    ['supplyAlert', two, '/properties/p1/supplies'],
    ['takenAway', {}, '/my-schedule'],
  ])('%s %j opens %s', (kind, more, path) => {
    expect(destinationOf(aNotice(kind, more)).path).toBe(path);
  });
});

describe('an HTML template', () => {
  it('escapes values once, however deep they are', () => {
    const item = (text) => html`<i title="${text}">${text}</i>`;
    expect(String(html`${[item(`<'&">`), null, false, 0]}`)).toBe(
      '<i title="&#60;&#39;&#38;&#34;&#62;">&#60;&#39;&#38;&#34;&#62;</i>0',
    );
  });
});
