import accounts from './accounts';
import billing from './billing';
import calendars from './calendars';
import chat from './chat';
import checklists from './checklists';
import cleanings from './cleanings';
import common from './common';
import delivery from './delivery';
import entryCodes from './entry-codes';
import jobRuns from './job-runs';
import library from './library';
import management from './management';
import media from './media';
import notices from './notices';
import offboarding from './offboarding';
import properties from './properties';
import recruiting from './recruiting';
import reports from './reports';
import schedules from './schedules';
import series from './series';
import server from './server';
import settings from './settings';
import shell from './shell';
import supplies from './supplies';
import teams from './teams';

export default {
  accounts,
  billing,
  calendars,
  chat,
  checklists,
  cleanings,
  common,
  delivery,
  entryCodes,
  jobRuns,
  library,
  management,
  media,
  notices,
  offboarding,
  properties,
  recruiting,
  reports,
  schedules,
  series,
  server,
  settings,
  shell,
  supplies,
  teams,
};
