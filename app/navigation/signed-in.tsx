import { type ReactNode, useEffect } from 'react';

import { useAccount } from '@/api/accounts';
import { openSocket } from '@/api/socket';
import { showLanguage } from '@/store/language';
import { updateUser, useUser } from '@/store/session';

import { areas } from './routes';

/** What runs beside the screens for as long as somebody is signed in. */
export function SignedIn({ token }: { token: string }): ReactNode {
  const { language } = useUser();
  const { data: account } = useAccount();

  useEffect(() => openSocket(token), [token]);
  useEffect(() => void showLanguage(language), [language]);
  useEffect(() => {
    if (account) void updateUser(account);
  }, [account]);

  return areas.map(({ WhileSignedIn }, index) => WhileSignedIn && <WhileSignedIn key={index} />);
}
