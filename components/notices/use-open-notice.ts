import { useLinkTo } from '@react-navigation/native';

import { useUpdateAccount } from '@/api/accounts';
import { useMarkNoticesRead } from '@/api/notices';
import { destinationOf } from '@/contract/notices/destination';
import type { Notice } from '@/contract/notices/shapes';
import { chooseOrganisation, updateUser, useUser } from '@/store/session';

/** Opens a notice's screen, in its organisation and, where it is a tab, on that role's home screen. */
export function useOpenNotice(): (notice: Notice) => void {
  const linkTo = useLinkTo();
  const user = useUser();
  const markRead = useMarkNoticesRead({ inline: true });
  const switchRole = useUpdateAccount({ onSuccess: updateUser });

  return (notice) => {
    const { id, read, organisationId } = notice;
    const { path, tab, role } = destinationOf(notice);
    if (!read) markRead.mutate({ body: { noticeId: id } });
    if (role === 'organiser' && organisationId) chooseOrganisation(organisationId);
    if (path === tab && role && role !== user.role) {
      switchRole.mutate({ body: { role } }, { onSuccess: () => linkTo(path) });
    } else {
      linkTo(path);
    }
  };
}
