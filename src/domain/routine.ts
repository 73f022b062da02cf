import type { SessionItem } from './program';

export const ROUTINE_LIMITS = {
  nameLength: 40,
  itemCount: { min: 1, max: 30 },
  restSeconds: { min: 0, max: 60 },
} as const;

export interface Routine {
  readonly id: string;
  readonly name: string;
  readonly items: readonly SessionItem[];
  readonly createdAt: number;
  readonly updatedAt: number;
}
