import { useNavigation } from '@react-navigation/native';

import { useOpenTeamThread } from '@/api/chat';

interface TeamChat {
  /** `membershipId` is the cleaner's, whichever side opens the thread. */
  open(membershipId: string, propertyId?: string): void;
  opening: boolean;
}

export function useTeamChat(): TeamChat {
  const navigation = useNavigation();
  const { mutate, isPending } = useOpenTeamThread({
    onSuccess: (thread) => navigation.navigate('Thread', thread),
  });
  return {
    open: (membershipId, propertyId) => mutate({ params: { membershipId }, body: { propertyId } }),
    opening: isPending,
  };
}
