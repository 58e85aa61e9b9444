// Who may make each call. Everybody whom a row does not name must be refused.

import { randomUUID } from 'node:crypto';

import { concernKind } from '@/contract/schedules/attention';

import { newPhone } from '../../support/backend';
import { march } from '../../support/calendars';
import { HARBOUR_LOFT } from '../../support/host';
import { AT_THE_DOOR } from '../../support/job-runs';
import {
  anybody,
  anyOrganiser,
  inRequestThread,
  inTeamThread,
  itsCleaner,
  itsOrganisers,
  only,
  ORGANISERS,
  owner,
  signedIn,
  type Row,
} from './rows';
import { MONTHLY, PROFILE, VENDOR_KEYS, type World } from './world';

const WHEN = { day: march(18), time: '11:00' };
const MARCH = { from: march(1), to: march(28) };

export const actions = (work: object) => ({
  actions: [{ id: randomUUID(), ageMs: 0, offline: false, work }],
});

const accounts = ({ codes, ownersNoticeId }: World) => ({
  requestCode: anybody({ body: { phone: newPhone() } }),
  verifyCode: anybody({ body: codes.signIn }),
  signOut: signedIn(),
  getAccount: signedIn(),
  updateAccount: signedIn({ body: { name: 'Ana' } }),
  requestEmailCode: signedIn({ body: { email: 'ana@example.com' } }),
  verifyEmail: owner({ body: codes.email, refusal: 400 }),
  removeEmail: signedIn(),
  listHandovers: signedIn(),
  listNotices: signedIn(),
  getUnreadNotices: signedIn(),
  markNoticesRead: owner({ body: { noticeId: ownersNoticeId }, refusal: 200 }),
  getNoticeSettings: signedIn(),
  updateNoticeSettings: signedIn({ body: { channels: {} } }),
  suggestTowns: signedIn({ query: { search: 'Lisb' } }),
  suggestStreets: signedIn({ query: { search: 'Rua', ...AT_THE_DOOR } }),
  listTimeZones: signedIn(),
});

const teams = ({ ids: { organisationId }, elsewhere, people, invitations }: World) => ({
  listOrganisations: signedIn(),
  createOrganisation: signedIn({ body: { name: 'My own' } }),
  renameOrganisation: owner({ body: { name: 'Renamed' } }),
  closeOrganisation: owner(),
  // The last owner cannot leave.
  leaveOrganisation: only('manager', 'managerOutOfScope', 'cleaner', 'otherCleaner')({ refusal: 409 }),
  deleteAccount: signedIn({
    body: {
      handovers: [
        { organisationId, successorId: people.manager.membershipId },
        { organisationId: elsewhere.organisationId, successorId: null },
      ],
    },
  }),
  getBilling: owner(),
  listMembers: anyOrganiser(),
  getMember: anyOrganiser(),
  changeMember: owner({ body: { role: 'owner' } }),
  removeMember: [itsOrganisers(), owner({ at: people.managerOutOfScope }), only()({ at: people.owner })],
  inviteMember: [
    anyOrganiser({ body: { phone: newPhone() } }),
    owner({ body: { phone: newPhone(), role: 'manager' } }),
  ],
  resendInvitation: [anyOrganiser({ at: invitations.toOtherOwner }), owner({ at: invitations.toManager })],
  acceptInvitation: only('otherOwner')({ at: invitations.toOtherOwner }),
  declineInvitation: only('otherOwner')({ at: invitations.toOtherOwner }),
});

const properties = ({ ids: { roomId, membershipId }, nextDoor, jobs }: World) => ({
  listProperties: anyOrganiser(),
  listPropertyNames: anyOrganiser(),
  getProperty: itsOrganisers(),
  addProperty: owner({ body: HARBOUR_LOFT }),
  duplicateProperty: owner({ body: { name: 'Copy' } }),
  editProperty: [
    itsOrganisers({ body: { cleanerNotes: 'Mind the step' } }),
    owner({ body: { ...AT_THE_DOOR, positionExact: true } }),
  ],
  archiveProperty: owner(),
  restoreProperty: owner(),
  setPropertyCleaners: itsOrganisers({ body: { defaultCleanerId: membershipId } }),

  getEntryCodeState: owner(),
  setEntryCode: owner({ body: { code: '1234' } }),
  revealEntryCode: owner({ showsEntryCode: true }),
  listCodeLog: owner(),
  readJobEntryCode: [
    itsCleaner({ at: jobs.running, body: { purpose: 'view' }, showsEntryCode: true }),
    ...[jobs.accepted, jobs.lost].map((at) => only()({ at, body: { purpose: 'offlineCopy' } })),
  ],

  getChecklist: itsOrganisers(),
  // Only the owner organises both properties.
  copyChecklist: owner({ body: { fromPropertyId: nextDoor.propertyId } }),
  addRoom: itsOrganisers({ body: { name: 'Cellar' } }),
  renameRoom: itsOrganisers({ body: { name: 'Cellar' } }),
  moveRoom: itsOrganisers({ body: { position: 0 } }),
  deleteRoom: itsOrganisers(),
  addTask: itsOrganisers({ body: { roomId, title: 'Mop', frequency: 'every', photoRequired: false } }),
  editTask: itsOrganisers({ body: { title: 'Mop' } }),
  moveTask: itsOrganisers({ body: { roomId, position: 0 } }),
  deleteTask: itsOrganisers(),
  addLibraryTask: itsOrganisers({ body: { key: 'hob' } }),
  skipLibraryTask: itsOrganisers({ body: { key: 'hob', skipped: true } }),

  listSupplies: itsOrganisers(),
  addSupply: itsOrganisers({ body: { name: 'Salt', unit: '', stock: 5, perGuest: 1, alertThreshold: 1 } }),
  editSupply: itsOrganisers({ body: { perGuest: 2 } }),
  enterStock: itsOrganisers({ body: { kind: 'recount', amount: 9 } }),
  removeSupply: itsOrganisers(),
});

const calendars = ({ ids: { listingId, propertyId }, spareLink }: World) => ({
  listCalendars: itsOrganisers(),
  getCalendarMonth: itsOrganisers({ query: { month: '2027-03' } }),
  addCalendar: owner({ body: { link: spareLink } }),
  replaceCalendarLink: owner({ body: { link: spareLink } }),
  previewCalendarRemoval: owner(),
  removeCalendar: owner(),
  syncCalendar: itsOrganisers(),
  syncProperty: itsOrganisers(),
  syncOrganisation: anyOrganiser(),
  updateCalendarEntry: itsOrganisers({ body: { pet: true } }),
  answerCalendarQuestion: itsOrganisers({ body: { needsCleaning: true } }),

  listConnections: owner(),
  addConnection: owner({ body: VENDOR_KEYS[2] }),
  getConnection: owner(),
  syncConnection: owner(),
  importListings: owner({ body: { listings: [{ listingId, propertyId }] } }),
  replaceConnectionKey: owner({ body: VENDOR_KEYS[0] }),
  previewConnectionRemoval: owner(),
  removeConnection: owner(),
});

const organising = ({ ids: { cleaningId }, people: { otherCleaner }, jobs, seriesDate }: World) => ({
  listSchedule: anyOrganiser({ query: MARCH }),
  countScheduleDays: anyOrganiser({ query: MARCH }),
  getAttention: anyOrganiser(),
  listConcerns: concernKind.options.map((kind) => anyOrganiser({ query: { kind } })),
  listUnstaffed: anyOrganiser({ query: { kind: 'unassigned' } }),
  getSetUp: owner(),

  createCleaning: itsOrganisers({ body: WHEN }),
  getCleaning: itsOrganisers(),
  editCleaning: itsOrganisers({ body: { guests: 3 } }),
  rescheduleCleaning: itsOrganisers({ body: WHEN }),
  changeCleaner: itsOrganisers({ body: { cleanerId: otherCleaner.membershipId } }),
  decideProposal: itsOrganisers({ at: jobs.proposed, body: { ...jobs.proposed, decision: 'approve' } }),
  cancelCleaning: itsOrganisers(),
  restoreCleaning: itsOrganisers({ at: jobs.cancelled }),
  listCandidates: itsOrganisers({ body: { cleaningIds: [cleaningId] } }),
  assignCleanings: itsOrganisers({
    body: { cleaningIds: [cleaningId], cleanerId: otherCleaner.membershipId },
  }),

  createSeries: itsOrganisers({ body: MONTHLY }),
  listSeries: itsOrganisers(),
  getSeries: itsOrganisers({ at: seriesDate }),
  changeSeries: itsOrganisers({ at: seriesDate, body: { ...MONTHLY, time: '10:00' } }),
  endSeries: itsOrganisers({ at: seriesDate }),

  getJobProgress: itsOrganisers({ at: jobs.running }),
  closeJob: itsOrganisers({ at: jobs.running }),
  resolveIssue: itsOrganisers({ at: jobs.done, body: { resolved: true } }),
  listReports: itsOrganisers(),
  getReport: itsOrganisers({ at: jobs.done }),
  exportReport: itsOrganisers({ at: jobs.done, query: { language: 'en' } }),
});

const cleaning = ({ jobs: { pending, running, lost }, fileTicket }: World) => ({
  getAgenda: signedIn(),
  listMyJobs: ['coming', 'past'].map((when) => signedIn({ query: { when } })),
  listMyHours: signedIn(),
  getDaysOff: signedIn(),
  setDaysOff: signedIn({ body: { days: [march(12)], off: true } }),

  getJobOffer: [itsCleaner({ at: pending }), only()({ at: lost })],
  markOfferSeen: itsCleaner({ at: pending }),
  answerOffer: itsCleaner({ at: pending, body: { ...pending, answer: 'accept' } }),
  acceptOffers: itsCleaner({ body: { offers: [pending] }, refusal: 200 }),
  getOfferLink: anybody(),
  getLinkedOffer: [anybody({ at: pending }), only()({ at: running })],
  answerLinkedOffer: [
    anybody({ at: pending, body: { ...pending, answer: 'accept' } }),
    only()({ body: { answer: 'decline', version: 1 }, refusal: 409 }),
  ],
  acceptLinkedOffers: anybody({ body: { offers: [pending] } }),

  listJobsAhead: signedIn(),
  getJob: [itsCleaner({ at: running }), only()({ at: lost })],
  measureJobDistance: itsCleaner({ body: AT_THE_DOOR }),
  // Late work is taken from whoever once had the job, as an addendum.
  recordJobActions: [
    itsCleaner({ at: running, body: actions({ type: 'score', score: 3 }) }),
    only('removedMember')({ at: lost, body: actions({ type: 'score', score: 3 }) }),
  ],
  uploadJobMedia: [
    itsCleaner({ at: running, query: { step: 'extra' } }),
    only('removedMember')({ at: lost, query: { step: 'extra' } }),
  ],
  getFile: [anybody({ query: fileTicket }), only()({ query: { ...fileTicket, signature: 'wrong' } })],
});

const recruiting = ({ nextDoor, teamThread }: World) => ({
  getCleanerProfile: signedIn(),
  saveCleanerProfile: signedIn({ body: PROFILE }),
  // Nobody else has a profile to put it on.
  uploadProfilePhoto: only('applicant')(),
  removeProfilePhoto: signedIn(),
  getDistancesFromHome: signedIn(),
  listOpenings: signedIn(),
  searchCleaners: itsOrganisers({ query: { radiusKm: 20 } }),
  getRecruitRequest: itsOrganisers(),
  // Next door, since a property has one open request at a time.
  sendRecruitRequest: only(
    'owner',
    'managerOutOfScope',
  )({ at: nextDoor, body: { radiusKm: 20, message: '' } }),
  closeRecruitRequest: itsOrganisers(),
  getReply: itsOrganisers(),
  hireCleaner: itsOrganisers(),
  declineReply: itsOrganisers(),

  listThreads: signedIn(),
  countUnreadMessages: signedIn(),
  openTeamThread: only(...ORGANISERS, 'cleaner')(),
  getThread: [inRequestThread(), inTeamThread({ at: teamThread })],
  listMessages: [inRequestThread(), inTeamThread({ at: teamThread })],
  markThreadRead: inRequestThread({ body: { sequence: 1 } }),
  leaveThread: [only('applicant')(), itsCleaner({ at: teamThread })],
});

const socketEvents = ({ ids: { threadId, requestId }, teamThread }: World) => ({
  join: [inRequestThread({ body: { threadId } }), inTeamThread({ body: teamThread })],
  message: [
    inRequestThread({ body: { id: randomUUID(), text: 'Hello', threadId } }),
    inTeamThread({ body: { id: randomUUID(), text: 'Hello', ...teamThread } }),
  ],
  // Nobody else has a profile within the request's reach.
  reply: only('applicant')({ body: { requestId } }),
});

/** The rows of each call and socket event, by its name. */
export function tableFor(world: World) {
  const parts = [accounts, teams, properties, calendars, organising, cleaning, recruiting, socketEvents];
  const entries = parts.flatMap((part) => Object.entries<Row | Row[]>(part(world)));
  return new Map(entries.map(([name, rows]) => [name, [rows].flat()]));
}
