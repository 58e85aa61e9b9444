import type { Capability } from '../platform/capability';
import { handle } from '../platform/jobs';
import { queueDueAlarms, ringAlarmsJob, ringDueAlarms } from './alarms';

export const remindersCapability: Capability = {
  jobs: [handle(ringAlarmsJob, ringDueAlarms)],
  sweeps: [queueDueAlarms],
};
