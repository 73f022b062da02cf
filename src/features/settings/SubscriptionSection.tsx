import { router } from 'expo-router';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import type { ProStatus } from '@/domain/entitlement';
import { useTranslation, type MessageKey } from '@/i18n';
import { getServices } from '@/services';
import { useProStatus } from '@/state/entitlement';
import { manageSubscription, restorePurchases } from '@/state/purchases';

import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

const STATUS_KEYS: Readonly<Record<ProStatus, MessageKey>> = {
  active: 'paywall.active',
  unverified: 'common.connectToVerify',
  none: 'settings.proOffer',
};

export function SubscriptionSection() {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('settings.subscription')}>
      {getServices().billing ? <SubscriptionRows /> : <Notice message={t('paywall.unavailable')} />}
    </SettingsSection>
  );
}

function SubscriptionRows() {
  const { t } = useTranslation();
  const proStatus = useProStatus();
  return (
    <>
      <Row
        variant="card"
        leading={<IconTile icon="workspace-premium" variant="primary" />}
        title={t('paywall.title')}
        subtitle={t(STATUS_KEYS[proStatus])}
        chevron
        onPress={() => router.navigate('/paywall')}
      />
      <View>
        <ActionRow
          icon="restore"
          title={t('settings.restorePurchases')}
          action={restorePurchases}
        />
        <ActionRow icon="credit-card" title={t('paywall.manage')} action={manageSubscription} />
      </View>
    </>
  );
}
