import { getProgram, type ProgramTextKey } from '@/content/programs';
import { createEnrollment, selectCurrentEnrollment, type Enrollment } from '@/domain/enrollment';
import type { EnrolledProgram } from '@/domain/todayWorkout';
import { getServices } from '@/services';

import { writeUserData } from './userData';

function isMainProgram(programId: string): boolean {
  return getProgram(programId).kind === 'main';
}

export function findProgramEnrollment(
  enrollments: readonly Enrollment[],
  programId: string,
): Enrollment | undefined {
  return selectCurrentEnrollment(
    enrollments.filter((enrollment) => enrollment.programId === programId),
  );
}

/** The active main program, or else the one completed last. */
export function findMainProgram(
  enrollments: readonly Enrollment[],
): EnrolledProgram<ProgramTextKey> | undefined {
  const enrollment = selectCurrentEnrollment(
    enrollments.filter(({ programId }) => isMainProgram(programId)),
  );
  return enrollment && { enrollment, program: getProgram(enrollment.programId) };
}

/** Starts `programId` at day 1. A main program abandons the active main program. */
export async function enrollInProgram(programId: string): Promise<Enrollment> {
  const { device, clock } = getServices();
  const created = createEnrollment(device.createUuid(), programId, clock.now());
  await writeUserData(async (db) => {
    const replaced =
      isMainProgram(programId) && findMainProgram(await db.enrollments.selectActive());
    if (replaced) await db.enrollments.upsert({ ...replaced.enrollment, status: 'abandoned' });
    await db.enrollments.upsert(created);
  });
  return created;
}
