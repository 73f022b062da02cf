import type { Entitlement } from '@/domain/entitlement';

import { entitlements } from '../schema';
import type { Orm } from './orm';

export function createEntitlementRepository(orm: Orm) {
  return {
    async replace(entitlement: Entitlement): Promise<void> {
      await orm.delete(entitlements);
      await orm.insert(entitlements).values(entitlement);
    },
  };
}
