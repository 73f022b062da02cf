import { useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { InnerScreen } from '@/components/InnerScreen';
import { useTranslation } from '@/i18n';
import { goBack } from '@/state/navigation';
import { requestRoutineAccess } from '@/state/routineAccess';

import { useRoutineLock } from './useRoutineLock';

/**
 * Checks access however the builder was reached. Once shown, `children` stay mounted, so that a
 * subscription that lapses during editing does not discard the draft. Saving checks again.
 */
export function BuilderGate({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const lock = useRoutineLock();
  const [wasUnlocked, setWasUnlocked] = useState(!lock);
  if (!lock && !wasUnlocked) setWasUnlocked(true);

  useEffect(() => void requestRoutineAccess(), []);

  if (!lock || wasUnlocked) return children;
  return (
    <InnerScreen title={title} onBack={goBack}>
      <EmptyState
        icon={lock.icon}
        title={t('builder.lockedTitle')}
        message={t(lock.messageKey)}
        action={{ label: t(lock.actionKey), onPress: requestRoutineAccess }}
      />
    </InnerScreen>
  );
}
