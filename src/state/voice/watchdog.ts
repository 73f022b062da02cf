import { estimateReadingMs } from '@/domain/voice';
import { getServices } from '@/services';
import type { Utterance } from '@/services/speaker';

const POLL_INTERVAL_MS = 1000;
const MIN_START_TIMEOUT_MS = 5000;
/** Limits on an engine that reports speaking without end, before and after `onStart`. */
const MAX_UNSTARTED_POLL_COUNT = 20;
const MAX_POLL_COUNT = 120;

/** `timeout` comes only after the text's reading time. `superseded` means that another began. */
export type SpeechOutcome = 'done' | 'error' | 'timeout' | 'superseded';

/** The engine has one queue, and `stop()` clears all of it, so one utterance is active at a time. */
let supersedeActiveUtterance: (() => void) | undefined;

/**
 * Speaks `utterance` and calls `onOutcome` exactly once, unless the returned function cancels it.
 * A slow voice is not cut off, because the timeout applies only while the engine is silent.
 */
export function speakWithWatchdog(
  utterance: Utterance,
  onOutcome: (outcome: SpeechOutcome) => void,
): () => void {
  const { speaker } = getServices();
  let isSettled = false;
  let hasStarted = false;
  let pollCount = 0;
  let pollTimer = schedulePoll(Math.max(MIN_START_TIMEOUT_MS, estimateReadingMs(utterance.text)));

  function settleUtterance(outcome: SpeechOutcome | 'cancelled'): void {
    if (isSettled) return;
    isSettled = true;
    clearTimeout(pollTimer);
    if (outcome !== 'done') speaker.stop();
    if (outcome !== 'cancelled') onOutcome(outcome);
  }

  function handlePollResult(isSpeaking: boolean): void {
    if (isSettled) return;
    clearTimeout(pollTimer);
    pollCount += 1;
    if (!isSpeaking) settleUtterance(hasStarted ? 'done' : 'timeout');
    else if (pollCount > (hasStarted ? MAX_POLL_COUNT : MAX_UNSTARTED_POLL_COUNT))
      settleUtterance('timeout');
    else pollTimer = schedulePoll(POLL_INTERVAL_MS);
  }

  function schedulePoll(delayMs: number): ReturnType<typeof setTimeout> {
    return setTimeout(() => {
      // A dead engine may leave isSpeaking() pending too.
      pollTimer = setTimeout(() => settleUtterance('timeout'), MIN_START_TIMEOUT_MS);
      speaker.isSpeaking().then(handlePollResult, () => settleUtterance('timeout'));
    }, delayMs);
  }

  supersedeActiveUtterance?.();
  supersedeActiveUtterance = () => settleUtterance('superseded');
  speaker.speak(utterance, {
    onStart: () => {
      hasStarted = true;
    },
    onDone: () => settleUtterance('done'),
    onError: () => settleUtterance('error'),
  });
  return () => settleUtterance('cancelled');
}
