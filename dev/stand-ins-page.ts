import { VENDOR_NAMES } from '@/contract/management/shapes';
import { localDay, shiftDay } from '@/contract/time';
import { type Html, html } from '@/locales/html';

import type { FeedServer, SampleFeed, SampleStay } from './feed-server';
import type { InboxMessage } from './inbox';
import { SAMPLE_PEOPLE } from './samples/people';
import { SAMPLE_ACCOUNTS } from './samples/vendor-accounts';

function page(body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Stayswept stand-ins</title>
      <style>
        body {
          margin: 0;
          background: #f9fafb;
          color: #111827;
          font: 15px/1.5 system-ui;
        }
        main {
          display: grid;
          grid-template-columns: repeat(auto-fit, minmax(min(100%, 480px), 1fr));
          gap: 24px;
          max-width: 1280px;
          margin: auto;
          padding: 0 24px;
        }
        article {
          margin-bottom: 12px;
          padding: 12px 16px;
          border: 1px solid #e5e7eb;
          border-radius: 16px;
          background: white;
          overflow-wrap: anywhere;
        }
        iframe {
          width: 100%;
          height: 70vh;
          border: 0;
        }
        form,
        pre {
          margin: 6px 0;
          font: inherit;
          white-space: normal;
        }
        pre {
          white-space: pre-line;
        }
        small {
          color: #6b7280;
        }
      </style>
      ${body}
    </html>`;
}

function withLinks(text: string): (Html | string)[] {
  return text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}" target="_blank">${part}</a>` : part));
}

export function inboxPage(messages: InboxMessage[]): Html {
  const cards = messages
    .slice(-50)
    .reverse()
    .map(
      ({ channel, to, subject, text, receivedAt }) =>
        html`<article>
          <small
            >${channel === 'sms' ? 'SMS' : 'E-mail'} to ${to} at ${receivedAt.toLocaleTimeString()}</small
          >
          <pre><b>${subject}</b> ${withLinks(text)}</pre>
        </article>`,
    );
  return page(html`${cards.length > 0 ? cards : 'Sign-in codes and other messages will appear here.'}`);
}

function stayForm(name: string, { uid, checkIn, checkOut }: SampleStay, buttons: Html): Html {
  return html`<form method="post">
    <input type="hidden" name="feed" value="${name}" />
    <input type="hidden" name="uid" value="${uid}" />
    <input type="date" name="checkIn" aria-label="Check-in" value="${checkIn}" required />
    <input type="date" name="checkOut" aria-label="Checkout" value="${checkOut}" required />
    ${buttons}
  </form>`;
}

function feedCard(name: string, link: string, feed: SampleFeed): Html {
  const today = localDay(new Date(), 'UTC');
  const fresh = { uid: '', checkIn: shiftDay(today, 21), checkOut: shiftDay(today, 24) };
  const changeButtons = html`<button>Move</button> <button name="cancel" value="yes">Cancel</button>`;
  return html`<article>
    <a href="${link}">${link}</a>
    ${
      Array.isArray(feed)
        ? feed.map((entry) => stayForm(name, entry, html`${changeButtons} <small>${entry.title}</small>`))
        : html`<p>It answers ${feed.status} until a booking is added.</p>`
    }
    ${stayForm(name, fresh, html`<button>Add a booking</button>`)}
  </article>`;
}

export function standInsPage({ feeds, linkTo }: FeedServer): Html {
  const people = Object.values(SAMPLE_PEOPLE);
  return page(
    html`<main>
      <section>
        <h2>Sample accounts</h2>
        <article>
          ${people.map(({ phone, name, part }) => html`<div><code>${phone}</code> ${name}, ${part}</div>`)}
        </article>
        <h2>SMS and e-mail</h2>
        <iframe src="/inbox" title="Inbox"></iframe>
      </section>
      <section>
        <h2>Management software</h2>
        <p>Connect one under Settings, Management software. The values are in the order of its fields.</p>
        <article>
          ${SAMPLE_ACCOUNTS.map(
            ({ vendor, key, secret }) =>
              html`<div>${VENDOR_NAMES[vendor]}: <code>${key}</code> &ensp; <code>${secret}</code></div>`,
          )}
        </article>
        <h2>Calendars</h2>
        <p>
          After a change, refresh the Schedule in the app to sync at once. The spare calendar is free to
          paste.
        </p>
        ${[...feeds].reverse().map(([name, feed]) => feedCard(name, linkTo(name), feed))}
      </section>
    </main>`,
  );
}
