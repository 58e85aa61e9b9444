import { z } from 'zod';

/** The ways to reach somebody whose app is closed. */
export const channelShape = z.enum(['sms', 'email']);
export type Channel = z.infer<typeof channelShape>;

export const noticeGroup = z.enum([
  'offers',
  'changes',
  'proposals',
  'reminders',
  'alerts',
  'calendars',
  'details',
  'progress',
  'supplies',
  'team',
  'recruiting',
  'chat',
]);
export type NoticeGroup = z.infer<typeof noticeGroup>;

/** Where not hearing could cost a cleaning. The rest stay in the app until their reader asks for more. */
const SENT_BY_DEFAULT: NoticeGroup[] = ['offers', 'changes', 'proposals', 'reminders', 'alerts', 'calendars'];

const channels = z.array(channelShape).max(channelShape.options.length);

/** Only the groups that a person has changed. */
const chosenChannelsShape = z.partialRecord(noticeGroup, channels);
export type ChosenChannels = z.infer<typeof chosenChannelsShape>;

export const noticeSettingsShape = z.object({
  channels: z.record(noticeGroup, channels),
  /** Every message waits out quiet hours, and not only reminders. */
  quietForAll: z.boolean(),
});
export type NoticeSettings = z.infer<typeof noticeSettingsShape>;

export const settingsChangeShape = noticeSettingsShape.extend({ channels: chosenChannelsShape }).partial();
export type SettingsChange = z.infer<typeof settingsChangeShape>;

export function channelsFor(group: NoticeGroup, chosen: ChosenChannels, hasEmail: boolean): Channel[] {
  const wanted = chosen[group] ?? (SENT_BY_DEFAULT.includes(group) ? ['email'] : []);
  // Without an address, what would go by e-mail goes by SMS, so that removing one silences nothing.
  return [...new Set(wanted.map((channel) => (hasEmail ? channel : 'sms')))];
}

const ONLY_FOR: Partial<Record<NoticeGroup, 'cleans' | 'organises'>> = {
  offers: 'cleans',
  changes: 'cleans',
  details: 'cleans',
  alerts: 'organises',
  calendars: 'organises',
  progress: 'organises',
  supplies: 'organises',
  team: 'organises',
};

/** The groups that can reach somebody, and so are worth a row in their settings. */
export function groupsFor(person: { cleans: boolean; organises: boolean }): NoticeGroup[] {
  return noticeGroup.options.filter((group) => !ONLY_FOR[group] || person[ONLY_FOR[group]]);
}
