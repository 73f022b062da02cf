import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n';
import { requestAccess } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';

import { useDayAccess, type ProgramDayProps } from './programHooks';

/** Opens the Paywall for a free user, and verifies a subscriber whose cache is stale. */
export function UnlockButton({ program, dayIndex }: ProgramDayProps) {
  const { t } = useTranslation();
  const isUnverified = useDayAccess(program, dayIndex) === 'needsConnection';
  const accessRequest = useAsyncAction(requestAccess);
  return (
    <Button
      icon="lock"
      label={t(isUnverified ? 'today.confirmSubscription' : 'programsTab.unlock')}
      loading={accessRequest.isPending}
      onPress={() => accessRequest.run({ kind: 'program', program, dayIndex })}
    />
  );
}
