import { getProgram, getProgramDay } from '@/content/programs';
import type { Access, AccessTarget } from '@/domain/access';
import type { Checkpoint } from '@/domain/checkpoint';
import { getLatestPlayableDay, type Enrollment } from '@/domain/enrollment';
import { toLocalDate } from '@/domain/localDate';
import { createProgress } from '@/domain/player/reducer';
import type { SessionItem } from '@/domain/program';
import type { Routine } from '@/domain/routine';
import type { SessionHeader } from '@/domain/sessionLog';
import { getServices } from '@/services';

import { useDisclaimerStore } from '../disclaimer';
import { enrollInProgram, findProgramEnrollment } from '../enrollments';
import { checkAccess } from '../entitlement';
import { createPlan } from '../plans';
import { useSettings } from '../settings';
import { getZonedTime } from '../time';
import { getTodayWorkout } from '../todayWorkout';
import { useUserData } from '../userData';
import { enqueueSessionTask } from './queue';
import { endExpiredSession, saveResumableSession } from './recovery';
import { runSession } from './runner';
import { isSessionOpen, useSessionStore } from './store';

/** `program` covers main and focus programs. A focus program's `dayIndex` is 1. */
export type SessionRequest =
  | { readonly kind: 'program'; readonly programId: string; readonly dayIndex: number }
  | { readonly kind: 'quick'; readonly items: readonly SessionItem[] }
  | { readonly kind: 'routine'; readonly routine: Routine };

/** `needsProgram` means that the main program is not active, or has not reached that day. */
export type StartResult =
  'started' | 'alreadyRunning' | 'needsDisclaimer' | 'needsProgram' | Exclude<Access, 'allowed'>;

type SessionOrigin = Pick<SessionHeader, 'source'> & Partial<SessionHeader>;

function guardStart(start: () => Promise<StartResult>): Promise<StartResult> {
  return enqueueSessionTask(async () => {
    if (!useDisclaimerStore.getState().isAccepted) return 'needsDisclaimer';
    await endExpiredSession();
    return isSessionOpen(useSessionStore.getState().session) ? 'alreadyRunning' : start();
  });
}

async function runItems(
  items: readonly SessionItem[],
  origin: SessionOrigin,
  enrollment?: Enrollment,
): Promise<StartResult> {
  const now = getZonedTime();
  const header: SessionHeader = {
    id: getServices().device.createUuid(),
    refId: null,
    dayIndex: null,
    routineName: null,
    enrollmentId: enrollment?.id ?? null,
    startedAt: now.epochMs,
    localDate: toLocalDate(now),
    utcOffsetMinutes: now.utcOffsetMinutes,
    ...origin,
  };
  const plan = createPlan(items, useSettings.getState().timingPercent, enrollment);
  await runSession(header, createProgress(plan));
  return 'started';
}

async function runProgramDay(programId: string, dayIndex: number): Promise<StartResult> {
  const { items } = getProgramDay(programId, dayIndex);
  const enrollment = findProgramEnrollment(useUserData.getState().enrollments, programId);
  if (getProgram(programId).kind === 'focus') {
    const origin = { source: 'focus', refId: programId, dayIndex } as const;
    return runItems(items, origin, enrollment ?? (await enrollInProgram(programId)));
  }
  const today = toLocalDate(getZonedTime());
  if (!enrollment || dayIndex > getLatestPlayableDay(enrollment, today)) return 'needsProgram';
  return runItems(items, { source: 'program', refId: programId, dayIndex }, enrollment);
}

/** Performs no access check, because the session passed one when it began. */
async function runCheckpoint({ header, progress }: Checkpoint): Promise<StartResult> {
  await runSession(header, progress);
  return 'started';
}

function isSameProgramDay(request: SessionRequest, { refId, dayIndex }: SessionHeader): boolean {
  return request.kind === 'program' && request.programId === refId && request.dayIndex === dayIndex;
}

async function runRequest(request: SessionRequest): Promise<StartResult> {
  const { resumable } = useSessionStore.getState();
  if (resumable && isSameProgramDay(request, resumable.header)) return runCheckpoint(resumable);
  const target: AccessTarget =
    request.kind === 'program' ? { ...request, program: getProgram(request.programId) } : request;
  const access = await checkAccess(target);
  if (access !== 'allowed') return access;
  // The new session's first checkpoint would overwrite the stored one.
  await saveResumableSession();
  switch (request.kind) {
    case 'program':
      return runProgramDay(request.programId, request.dayIndex);
    case 'quick':
      return runItems(request.items, { source: 'quick' });
    case 'routine': {
      const { id, name, items } = request.routine;
      return runItems(items, { source: 'routine', refId: id, routineName: name });
    }
  }
}

export function startSession(request: SessionRequest): Promise<StartResult> {
  return guardStart(() => runRequest(request));
}

/** Accepts the offer that is on screen, even if its 30 minutes have run out since it appeared. */
export function resumeSession(): Promise<StartResult> {
  return enqueueSessionTask(async () => {
    const { resumable } = useSessionStore.getState();
    return resumable ? runCheckpoint(resumable) : 'alreadyRunning';
  });
}

/** Continues the resumable session if there is one. */
export function startTodayWorkout(): Promise<StartResult> {
  return guardStart(async () => {
    const { resumable } = useSessionStore.getState();
    if (resumable) return runCheckpoint(resumable);
    const workout = getTodayWorkout();
    if (workout.status === 'noProgram' || workout.status === 'finished') return 'needsProgram';
    return runRequest({
      kind: 'program',
      programId: workout.program.id,
      dayIndex: workout.dayIndex,
    });
  });
}
