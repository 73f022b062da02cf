import type { SurfaceRecorder } from './surfaceRecorder';

/** A development build on a phone uses the real system surfaces. */
export const surfaceRecorder: SurfaceRecorder | null = null;
