import type { Row } from './rows';
import { type Caller, ENTRY_CODE, VENDOR_KEYS, type World } from './world';

const namesOf = ({ propertyId, name, street }: World['here']) => [propertyId, name, street];

/** The texts that must be in no reply to this caller. */
export function secretsFrom(
  caller: Caller,
  row: Row,
  { here, nextDoor, elsewhere, people, spareLink }: World,
) {
  const isAllowed = row.allowed.includes(caller);
  // Whoever holds an offer's link reads as its cleaner does.
  const reader = row.allowed.includes('nobody') ? 'cleaner' : caller;
  const secrets: { texts: string[]; knownTo: Caller[] }[] = [
    { texts: [ENTRY_CODE], knownTo: isAllowed && row.showsEntryCode ? [reader] : [] },
    { texts: ['private-feed', new URL(spareLink).hostname], knownTo: ['owner'] },
    { texts: [VENDOR_KEYS[0].secret], knownTo: [] },
    { texts: [here.street], knownTo: ['owner', 'manager', 'cleaner'] },
    // A removed member keeps the notices that they were sent.
    { texts: namesOf(here), knownTo: ['owner', 'manager', 'cleaner', 'removedMember'] },
    { texts: namesOf(nextDoor), knownTo: ['owner', 'managerOutOfScope'] },
    // An inviter sees only what they typed, until the invitation is accepted.
    { texts: [people.otherOwner.name], knownTo: ['otherOwner'] },
    { texts: namesOf(elsewhere), knownTo: ['otherOwner'] },
    { texts: ['Between us'], knownTo: ['owner', 'manager', 'applicant'] },
    { texts: [people.applicant.phone], knownTo: ['applicant'] },
    { texts: [people.owner.phone], knownTo: ['owner', 'manager', 'managerOutOfScope', 'cleaner'] },
  ];
  return secrets.flatMap(({ texts, knownTo }) => (knownTo.includes(reader) ? [] : texts));
}
