import type { FeedServer } from '../feed-server';
import type { StagedBackend } from '../staged-backend';
import { acceptFirstOffers, leaveQuestionsOpen, postponeUnstaffed } from './answers';
import { breakCalendar, connectCalendars } from './bookings';
import { tailorChecklist } from './checklists';
import { type Company, foundCompany } from './company';
import { endYesterday } from './evening';
import { finishPastJobs, startTodaysJob } from './jobs';
import { recruitAndChat } from './recruiting';
import { fillOwnSchedule } from './schedules';
import { setStage } from './stage';
import { countSupplies } from './supplies';

/** Plays a company's last week through the API, and leaves the clock where it found it. */
export async function loadSamples(backend: StagedBackend, feeds: FeedServer): Promise<Company> {
  const stage = setStage(backend, feeds);
  stage.travelTo(-7, '09:00');
  const company = await foundCompany(stage);
  await connectCalendars(company);
  await tailorChecklist(company);
  await countSupplies(company);
  await backend.runJobs();

  stage.travelTo(-7, '09:25');
  await acceptFirstOffers(company);
  await fillOwnSchedule(company);
  await finishPastJobs(company);
  await recruitAndChat(company);
  await postponeUnstaffed(company);
  await endYesterday(company);

  await startTodaysJob(company);
  await leaveQuestionsOpen(company);
  await breakCalendar(company);
  backend.clock.set(stage.now);
  await backend.sweep();
  return company;
}
