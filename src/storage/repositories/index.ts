import type { LocalDate } from '@/domain/localDate';
import type { SqlConnection } from '@/services/sql';

import { selectUserData } from '../startupData';
import { createChartRepository } from './charts';
import { createCheckpointRepository } from './checkpoint';
import { createDiaryRepository } from './diaryEntries';
import { createEnrollmentRepository } from './enrollments';
import { createEntitlementRepository } from './entitlement';
import { createHistoryRepository } from './history';
import { createOrm } from './orm';
import { createRoutineRepository } from './routines';
import { createSessionLogRepository } from './sessionLogs';
import { createSettingsRepository } from './settings';
import { createUserRecordsRepository } from './userRecords';

export function createDb(connection: SqlConnection) {
  const orm = createOrm(connection);
  const settings = createSettingsRepository(orm, connection);
  return {
    charts: createChartRepository(orm),
    checkpoint: createCheckpointRepository(orm),
    diaryEntries: createDiaryRepository(orm),
    enrollments: createEnrollmentRepository(orm),
    entitlement: createEntitlementRepository(orm),
    history: createHistoryRepository(orm),
    routines: createRoutineRepository(orm),
    sessionLogs: createSessionLogRepository(orm),
    settings,
    userRecords: createUserRecordsRepository(orm, settings),
    selectUserData: (firstRecentDate: LocalDate) => selectUserData(connection, firstRecentDate),
    runTransaction: <Result>(task: () => Promise<Result>) => orm.transaction(task),
  };
}

/** Every repository, on one connection. */
export type Db = ReturnType<typeof createDb>;
