import { hashKey, replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';

import * as calls from '@/contract/job-runs/calls';
import type { Job } from '@/contract/job-runs/shapes';

import { queryClient } from './cache';
import { request } from './client';
import { keyOf, readHook, readOptions, writeHook } from './query';

export const useJob = readHook(calls.getJob, { offline: true });
export const useJobDistance = readHook(calls.measureJobDistance);
export const useJobProgress = readHook(calls.getJobProgress);
export const useCloseJob = writeHook(calls.closeJob);
export const useResolveIssue = writeHook(calls.resolveIssue);

const jobKey = (cleaningId: string): readonly unknown[] => keyOf(calls.getJob, { params: { cleaningId } });

/** A read that set out before a tick was sent must not take that tick off the screen. */
function newerJob(known: unknown, read: unknown): unknown {
  const isOlder = known !== undefined && (read as Job).revision < (known as Job).revision;
  return isOlder ? known : replaceEqualDeep(known, read);
}

// As defaults, these also hold for a job that no screen has opened yet.
const { meta, gcTime } = readOptions(calls.getJob, undefined, { offline: true });
queryClient.setQueryDefaults([calls.getJob.path], { meta, gcTime, structuralSharing: newerJob });

/** Adds what the server has just taken to the saved job, which saves reading all of it again. */
export function updateJob(cleaningId: string, revision: number, change: (job: Job) => Job): void {
  queryClient.setQueryData<Job>(
    jobKey(cleaningId),
    (job) => job && { ...change(job), revision: Math.max(job.revision, revision) },
  );
}

/** A job that is past, or is no longer the user's, leaves the phone. */
export function saveOnly(jobs: readonly Job[]): void {
  const ahead = new Set(jobs.map(({ id }) => hashKey(jobKey(id))));
  queryClient.removeQueries({
    queryKey: [calls.getJob.path],
    type: 'inactive',
    predicate: ({ queryHash }) => !ahead.has(queryHash),
  });
  // The disk keeps the newest reads that fit, so the soonest job must count as the newest.
  const now = Date.now();
  // A job that was restored from the disk before this file ran lacks the defaults above.
  jobs.forEach((job, place) =>
    queryClient.setQueryData(jobKey(job.id), (known: unknown) => newerJob(known, job), {
      updatedAt: now - place,
    }),
  );
}

/** The user's coming jobs. Each is saved as `useJob` reads it, so that it opens without signal. */
export function useJobsAhead(): UseQueryResult<Job[]> {
  return useQuery({
    ...readOptions(calls.listJobsAhead, undefined),
    async queryFn({ signal }) {
      // Signing out aborts the call, so that its reply cannot reach the next user's cache.
      const jobs = await request(calls.listJobsAhead, {}, { signal });
      saveOnly(jobs);
      return jobs;
    },
  });
}
