import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';

import type { Db } from './database';
import { entitlements } from './schema';

export async function selectEntitlement(db: Db): Promise<Entitlement> {
  const [entitlement] = await db.select().from(entitlements);
  return entitlement ?? FREE_ENTITLEMENT;
}

export async function replaceEntitlement(db: Db, entitlement: Entitlement): Promise<void> {
  await db.delete(entitlements);
  await db.insert(entitlements).values(entitlement);
}
