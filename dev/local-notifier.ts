import { live } from '@/api/socket';
import type { NoticeKind } from '@/contract/notices/kinds';
import { NOTICE_EVENT, noticeShape } from '@/contract/notices/shapes';
import type { Notifier } from '@/device/notifier';

const RAISED: NoticeKind[] = ['offered', 'proposed', 'moved', 'movedForArrival', 'supplyAlert'];

/** Stands in for a push service: raises new jobs, proposals, changed dates and supply alerts from the socket. */
export function localNotifier(): Notifier {
  let registered = false;
  return {
    async register() {
      registered = true;
    },
    onNotification: (handler) =>
      live.on(NOTICE_EVENT, (payload) => {
        const notice = noticeShape.safeParse(payload).data;
        if (registered && notice && RAISED.includes(notice.kind)) handler(notice);
      }),
  };
}
