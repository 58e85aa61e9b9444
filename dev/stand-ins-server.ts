import { text } from 'node:stream/consumers';

import { type FeedServer, stay } from './feed-server';
import type { Inbox } from './inbox';
import { type LocalServer, serveLocally } from './loopback';
import { inboxPage, standInsPage } from './stand-ins-page';

function changeBooking(feedServer: FeedServer, form: URLSearchParams): void {
  const { feed: name = '', uid, checkIn = '', checkOut = '', cancel } = Object.fromEntries(form);
  const feed = feedServer.feeds.get(name);
  const stays = Array.isArray(feed) ? feed : [];
  const chosen = stays.find((entry) => entry.uid === uid) ?? stay(checkIn, checkOut);
  const others = stays.filter((entry) => entry !== chosen);
  const changed = cancel ? others : [...others, { ...chosen, checkIn, checkOut }];
  feedServer.serve(
    name,
    changed.sort((a, b) => a.checkIn.localeCompare(b.checkIn)),
  );
}

interface StandIns {
  inbox: Inbox;
  feeds: FeedServer;
  onFeedChange(): void;
}

/** Serves the page where a developer reads messages and changes bookings. */
export function serveStandInsPage(
  port: number,
  { inbox, feeds, onFeedChange }: StandIns,
): Promise<LocalServer> {
  return serveLocally(async (request, response) => {
    response.setHeader('content-type', 'text/html');
    if (request.method === 'POST') {
      changeBooking(feeds, new URLSearchParams(await text(request)));
      onFeedChange();
      response.writeHead(303, { location: '/' }).end();
    } else if (request.url === '/inbox') {
      response.setHeader('refresh', '3').end(String(inboxPage(inbox.messages)));
    } else {
      response.end(String(standInsPage(feeds)));
    }
  }, port);
}
