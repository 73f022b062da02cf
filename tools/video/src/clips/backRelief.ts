import type { ClipDefinitions } from './types';

export const BACK_RELIEF_CLIPS: ClipDefinitions = {};
