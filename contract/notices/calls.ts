import { z } from 'zod';

import { defineCall } from '../call';
import { id, nothing } from '../shapes';
import { noticeSettingsShape, settingsChangeShape } from './settings';
import { noticeShape } from './shapes';

export const listNotices = defineCall({
  method: 'GET',
  path: '/notices',
  summary: 'Read a page of the inbox, newest first',
  query: z.object({ before: z.coerce.number().int().positive().optional() }),
  response: z.object({ notices: z.array(noticeShape), next: z.number().nullable() }),
  topics: ['notices'],
});

export const getUnreadNotices = defineCall({
  method: 'GET',
  path: '/notices/unread',
  summary: 'Count the unread notices, up to 100, and read the newest',
  response: z.object({ count: z.number(), newest: noticeShape.nullable() }),
  topics: ['notices'],
});

export const markNoticesRead = defineCall({
  method: 'POST',
  path: '/notices/read',
  summary: 'Mark one of one’s own notices as read, or it and all before it',
  body: z.object({ noticeId: id, andEarlier: z.boolean().default(false) }),
  response: nothing,
  topics: ['notices'],
});

export const getNoticeSettings = defineCall({
  method: 'GET',
  path: '/account/notifications',
  summary: 'Read which notices go out by SMS and by e-mail',
  response: noticeSettingsShape,
  topics: ['account'],
});

export const updateNoticeSettings = defineCall({
  method: 'PATCH',
  path: '/account/notifications',
  summary: 'Change the channels of some groups of notices, or what waits in quiet hours',
  body: settingsChangeShape,
  response: noticeSettingsShape,
  topics: ['account'],
});
