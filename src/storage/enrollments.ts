import { desc, eq, ne } from 'drizzle-orm';

import type { Enrollment } from '@/domain/enrollment';

import type { Db } from './database';
import { enrollments } from './schema';

/** Active and completed enrollments, newest first. */
export async function selectEnrollments(db: Db): Promise<Enrollment[]> {
  return db
    .select()
    .from(enrollments)
    .where(ne(enrollments.status, 'abandoned'))
    .orderBy(desc(enrollments.startedAt));
}

export async function selectEnrollment(db: Db, id: string | null): Promise<Enrollment | null> {
  if (id === null) return null;
  const [enrollment] = await db.select().from(enrollments).where(eq(enrollments.id, id));
  return enrollment ?? null;
}

export async function upsertEnrollment(db: Db, enrollment: Enrollment): Promise<void> {
  await db
    .insert(enrollments)
    .values(enrollment)
    .onConflictDoUpdate({ target: enrollments.id, set: enrollment });
}
