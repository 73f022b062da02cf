import { InnerScreen } from '@/components/InnerScreen';
import { goBack } from '@/state/navigation';

import { SimulationSection } from './SimulationSection';

export function DevPanel() {
  return (
    <InnerScreen title="Dev panel" onBack={goBack}>
      <SimulationSection />
    </InnerScreen>
  );
}
