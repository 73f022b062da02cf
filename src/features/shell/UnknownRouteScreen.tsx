import { NotFoundScreen } from '@/components/NotFoundScreen';
import { goToToday } from '@/state/navigation';

export function UnknownRouteScreen() {
  return <NotFoundScreen onGoToToday={goToToday} />;
}
