import type { SessionSummary } from './sessionLog';

export function countDoneSteps({ steps }: SessionSummary): number {
  return steps.filter(({ outcome }) => outcome === 'done').length;
}
