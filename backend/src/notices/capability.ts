import * as calls from '@/contract/calls';

import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { findUnread, forgetOldNotices, listNotices, markRead } from './inbox';
import { changeSettings, loadSettings } from './settings';

export const noticesCapability: Capability = {
  routes: [
    route(calls.listNotices, ({ ctx, viewer, query }) => listNotices(ctx, viewer.userId, query.before)),
    route(calls.getUnreadNotices, ({ ctx, viewer }) => findUnread(ctx, viewer.userId)),
    route(calls.markNoticesRead, ({ ctx, viewer, body }) => markRead(ctx, viewer.userId, body)),
    route(calls.getNoticeSettings, ({ ctx, viewer }) => loadSettings(ctx, viewer.userId)),
    route(calls.updateNoticeSettings, ({ ctx, viewer, body }) => changeSettings(ctx, viewer.userId, body)),
  ],
  sweeps: [forgetOldNotices],
};
