import type { SystemServices } from './systemServices.types';

/** Metro resolves this module to its .ios, .android or .web file. */
export declare const systemServices: SystemServices;
