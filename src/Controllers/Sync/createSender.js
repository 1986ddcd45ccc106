import { Mutex } from 'async-mutex';

import { measureQueue } from '../../Core/Database/outboxRepository';
import { listConfirmedOwners } from '../../Core/Database/ownerRepository';
import {
  findDueJob,
  findNextAttemptAt,
  listWaitingOwnerIds,
  markJobsDue,
} from '../../Core/Database/syncJobRepository';
import { selectCanCallApi } from '../../Redux/sessionSlice';
import { addSentItems, startSending, stopSending } from '../../Redux/syncSlice';
import { BASE_BACKOFF_MS, MAX_BACKOFF_MS } from './backoff';
import { createJobRunner } from './createJobRunner';

const ALL_JOBS = Number.MAX_SAFE_INTEGER;

/** Runs the queue: one job at a time, in order, until none is due. */
export const createSender = dependencies => {
  const { services, store, database, apiClient, autosaver, jobQueue } =
    dependencies;
  const { clock } = services;
  const runJob = createJobRunner(dependencies);
  const mutex = new Mutex();
  let nextRun = null;
  let abortController = null;
  let alarm = null;
  let dueUntil = null;
  let isManualRun = false;
  let isPaused = false;

  // With a failed save, the database is older than what the user sees.
  const canSend = () =>
    !isPaused && !autosaver.hasFailed() && selectCanCallApi(store.getState());

  const canSendMedia = () => {
    const { settings, sync } = store.getState();
    return isManualRun || sync.isWifi || !settings.isMediaWifiOnly;
  };

  const client = {
    request: options =>
      apiClient.request({ ...options, signal: abortController.signal }),
  };

  // Plant records first, because an interview waits for its own.
  const deleteConfirmedItems = async candidateIds => {
    for (const type of ['plant', 'interview']) {
      const listOwners = executor =>
        listConfirmedOwners(executor, type, candidateIds);
      if ((await listOwners(database)).length > 0) {
        const deletedCount = await database.transaction(async executor => {
          const owners = await listOwners(executor);
          for (const owner of owners) {
            await jobQueue.deleteOwner(executor, owner);
          }
          return owners.length;
        });
        store.dispatch(addSentItems(deletedCount));
      }
    }
  };

  const takeDueJob = async () => {
    if (dueUntil !== null) {
      const scheduledUntil = dueUntil;
      dueUntil = null;
      await database.transaction(executor =>
        markJobsDue(executor, scheduledUntil),
      );
    }
    const now = clock.getNow();
    return findDueJob(database, {
      now,
      latestAttemptAt: now + MAX_BACKOFF_MS,
      includesMedia: canSendMedia(),
    });
  };

  const runDueJobs = async () => {
    while (canSend()) {
      abortController = new AbortController();
      const job = await takeDueJob();
      if (!job) {
        return;
      }
      if (!store.getState().sync.isSending) {
        store.dispatch(startSending(await measureQueue(database)));
      }
      // Checking every item after each job would be quadratic in the queue's length.
      const ownerIds = await listWaitingOwnerIds(database, job);
      await runJob(job, { client, canSendMedia });
      await deleteConfirmedItems(ownerIds);
    }
  };

  // An unchanged alarm keeps its timer, and makes its jobs due when it fires, so
  // that setting the clock back cannot lengthen a wait.
  const setAlarm = attemptAt => {
    if (alarm?.attemptAt === attemptAt) {
      return;
    }
    clock.clearTimeout(alarm?.timer);
    alarm = null;
    if (attemptAt !== null) {
      const delayMs = Math.max(attemptAt - clock.getNow(), 0);
      const timer = clock.setTimeout(() => {
        alarm = null;
        requestRun({ scheduledUntil: attemptAt });
      }, Math.min(delayMs, MAX_BACKOFF_MS));
      alarm = { attemptAt, timer };
    }
  };

  const run = async () => {
    nextRun = null;
    try {
      await deleteConfirmedItems();
      await runDueJobs();
      const options = { includesMedia: canSendMedia() };
      setAlarm(canSend() ? await findNextAttemptAt(database, options) : null);
    } catch {
      // The database failed, as on a full disk, so no backoff could be stored.
      setAlarm(clock.getNow() + BASE_BACKOFF_MS);
    }
    // A manual request that arrived during this run is served by the next one.
    isManualRun &&= dueUntil !== null && canSend();
    if (store.getState().sync.isSending) {
      store.dispatch(stopSending());
    }
  };

  /** Resolves when a run that started after this call has ended. */
  const requestRun = ({ scheduledUntil = null } = {}) => {
    if (scheduledUntil !== null) {
      dueUntil = Math.max(dueUntil ?? 0, scheduledUntil);
    }
    nextRun ??= mutex.runExclusive(run);
    return nextRun;
  };

  /** A manual run sends media whatever the Wi-Fi setting says. */
  const runAllJobs = ({ isManual = false } = {}) => {
    isManualRun ||= isManual;
    return requestRun({ scheduledUntil: ALL_JOBS });
  };

  const abortRequest = () => abortController?.abort();

  const runWhilePaused = async work => {
    isPaused = true;
    abortRequest();
    try {
      await mutex.runExclusive(work);
    } finally {
      isPaused = false;
    }
  };

  return {
    runDueJobs: () => requestRun(),
    runAllJobs,
    abortRequest,
    runWhilePaused,
  };
};
