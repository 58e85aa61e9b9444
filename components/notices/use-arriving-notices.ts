import { useEffect, useEffectEvent, useRef } from 'react';

import { refreshTopics } from '@/api/cache';
import { useUnreadNotices } from '@/api/notices';
import { live } from '@/api/socket';
import { type Notice, NOTICE_EVENT, noticeShape } from '@/contract/notices/shapes';
import { useServices } from '@/device/services';

/** Calls `show` once for each new notice, whether it comes by socket, by a `Notifier` or by catching up. */
export function useArrivingNotices(show: (notice: Notice) => void): void {
  const { notifier } = useServices();
  const unread = useUnreadNotices().data;
  const known = useRef(new Set<string>());
  const lastCount = useRef<number>(undefined);

  const arrive = useEffectEvent((notice: Notice) => {
    if (known.current.has(notice.id)) return;
    known.current.add(notice.id);
    show(notice);
  });

  useEffect(() => {
    const receive = (payload: unknown): void => {
      void refreshTopics(['notices']);
      const notice = noticeShape.safeParse(payload).data;
      if (notice) arrive(notice);
    };
    const stops = [live.on(NOTICE_EVENT, receive), notifier?.onNotification(receive)];
    // The socket serves whether or not this succeeds.
    void Promise.allSettled([notifier?.register()]);
    return () => stops.forEach((stop) => stop?.());
  }, [notifier]);

  // The unread are read again on every reconnect, and more of them means that one was missed.
  useEffect(() => {
    if (unread?.newest && unread.count > (lastCount.current ?? Infinity)) arrive(unread.newest);
    lastCount.current = unread?.count;
  }, [unread]);
}
