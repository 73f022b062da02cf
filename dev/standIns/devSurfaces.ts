import { createSurfaceRecorder } from './surfaceRecorder';

export const surfaceRecorder = createSurfaceRecorder();
