import { applyPushSetting, type PushSettingInput, type PushSettingsRecord } from '@fuel-fleet/domain/push';
import { lockOrganisation } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/caller.ts';
import { deletePushToken, findPushSettings, upsertPushSettings, upsertPushToken } from './push.repository.ts';

/** Replaces the session's token. A system transaction, because the token's last user may be in another fleet. */
export function registerPushToken({ database }: Dependencies, caller: Caller, token: string): Promise<void> {
  const { orgId, userId, sessionId } = caller;
  return database.runSystemTransaction(async (systemScope) => {
    const scope = { ...systemScope, orgId };
    await lockOrganisation(scope);
    await deletePushToken(scope, 'sessionId', sessionId);
    await upsertPushToken(scope, { token, orgId, userId, sessionId });
  });
}

export function updatePushSetting(
  { database }: Dependencies,
  caller: Caller,
  input: PushSettingInput,
): Promise<PushSettingsRecord> {
  return database.runTenantTransaction(caller.orgId, async (scope) => {
    const settings = await findPushSettings(scope, caller.userId);
    const disabledTypes = applyPushSetting(settings?.disabledTypes ?? [], input);
    await upsertPushSettings(scope, caller.userId, disabledTypes);
    return { type: 'push_settings', id: caller.userId, disabledTypes };
  });
}
