import type { ProStatus } from './entitlement';
import type { Program } from './program';

/** `routine` covers both the builder and playing a saved routine. */
export type AccessTarget =
  | { readonly kind: 'quick' | 'routine' }
  | {
      readonly kind: 'program';
      readonly program: Pick<Program, 'freeDays'>;
      readonly dayIndex: number;
    };

export type Access = 'allowed' | 'needsPro' | 'needsConnection';

const PAID_ACCESS: Readonly<Record<ProStatus, Access>> = {
  active: 'allowed',
  unverified: 'needsConnection',
  none: 'needsPro',
};

export function decideAccess(target: AccessTarget, proStatus: ProStatus): Access {
  const isFree =
    target.kind === 'program'
      ? target.dayIndex <= target.program.freeDays
      : target.kind === 'quick';
  return isFree ? 'allowed' : PAID_ACCESS[proStatus];
}
