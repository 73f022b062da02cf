import type { ProgramTextKey } from '@/content/programs';
import type { Access } from '@/domain/access';
import { getDayStatus, type DayStatus } from '@/domain/dayStatus';
import type { Enrollment } from '@/domain/enrollment';
import type { Program } from '@/domain/program';
import { findProgramEnrollment } from '@/state/enrollments';
import { useAccess } from '@/state/entitlement';
import { useToday } from '@/state/time';
import { useUserData } from '@/state/userData';

export interface ProgramProps {
  program: Program<ProgramTextKey>;
}

export interface ProgramDayProps extends ProgramProps {
  dayIndex: number;
}

export function useEnrollment(program: Program): Enrollment | undefined {
  return useUserData(({ enrollments }) => findProgramEnrollment(enrollments, program.id));
}

/** A focus program's one session is always ready. */
export function useDayStatus(program: Program, dayIndex: number): DayStatus {
  const status = getDayStatus(useEnrollment(program), dayIndex, useToday());
  return program.kind === 'focus' ? 'ready' : status;
}

export function useDayAccess(program: Program, dayIndex: number): Access {
  return useAccess({ kind: 'program', program, dayIndex });
}
