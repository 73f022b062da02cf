import { InnerScreen } from '@/components/InnerScreen';
import { goBack } from '@/state/navigation';

import { BillingSection } from './BillingSection';
import { RemindersSection } from './RemindersSection';
import { SimulationSection } from './SimulationSection';
import { SurfacesSection } from './SurfacesSection';

export function DevPanel() {
  return (
    <InnerScreen title="Dev panel" onBack={goBack}>
      <SimulationSection />
      <BillingSection />
      <RemindersSection />
      <SurfacesSection />
    </InnerScreen>
  );
}
