import { MAIN_PROGRAMS } from '@/content/programs';
import { enrollInProgram } from '@/state/enrollments';

import { launchApp } from './appHarness';
import { createSurfaceRecorder } from '../dev/standIns/surfaceRecorder';

/** Launches the app with recorded system surfaces and, unless `isEnrolled` is false, Gentle Start. */
export async function launchWithSurfaces({ isEnrolled = true } = {}) {
  const recorder = createSurfaceRecorder();
  const services = await launchApp(recorder.services);
  if (isEnrolled) await enrollInProgram(MAIN_PROGRAMS[0].id);
  return { ...recorder, services, getRecorded: recorder.store.getState };
}
