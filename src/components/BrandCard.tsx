import { useTranslation } from '@/i18n';

import { HeroCard } from './HeroCard';
import { HeroHeading } from './HeroHeading';

/** The app's name and purpose. */
export function BrandCard({ overline }: { overline: string }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <HeroHeading
        overline={overline}
        title={t('common.appName')}
        lines={[t('onboarding.tagline')]}
        exerciseId="chinTuck"
      />
    </HeroCard>
  );
}
