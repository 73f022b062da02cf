import { eq } from 'drizzle-orm';

import type { Enrollment } from '@/domain/enrollment';

import { enrollments } from '../schema';
import type { Orm } from './orm';

export function createEnrollmentRepository(orm: Orm) {
  return {
    async selectActive(): Promise<Enrollment[]> {
      return orm.select().from(enrollments).where(eq(enrollments.status, 'active'));
    },

    async selectById(id: string | null): Promise<Enrollment | null> {
      if (id === null) return null;
      const [enrollment] = await orm.select().from(enrollments).where(eq(enrollments.id, id));
      return enrollment ?? null;
    },

    async upsert(enrollment: Enrollment): Promise<void> {
      await orm
        .insert(enrollments)
        .values(enrollment)
        .onConflictDoUpdate({ target: enrollments.id, set: enrollment });
    },
  };
}
