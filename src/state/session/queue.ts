import { createTaskQueue } from '@/domain/taskQueue';

/**
 * Serialises starting, resuming and ending sessions. The second tap of a double tap then finds the
 * first one's session, and a session that is being saved cannot be resumed. Tasks must not nest.
 */
export const enqueueSessionTask = createTaskQueue();
