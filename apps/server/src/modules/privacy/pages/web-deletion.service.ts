import type { DeletionKind } from '@fuel-fleet/domain/privacy.messages';
import { isLastBroker } from '@fuel-fleet/domain/users';
import type { Dependencies } from '../../../dependencies.ts';
import type { Caller } from '../../../http/caller.ts';
import { limitFailures } from '../../auth/rate-limits.service.ts';
import { authenticateAccessToken, expireWithAccessToken } from '../../auth/sessions.service.ts';
import { signIn } from '../../auth/sign-in.service.ts';
import { getOrganisation } from '../../organisations/organisations.repository.ts';
import { getUser, listUsers } from '../../users/users.repository.ts';
import { eraseAccount, eraseOrganisation } from '../deletion.service.ts';
import { PRIVACY_MESSAGES } from '../privacy.messages.ts';

/** What the confirmation page is about to delete. */
export interface PendingDeletion {
  kind: DeletionKind;
  accessToken: string;
  caller: Caller;
  fullName: string;
  organisationName: string;
}

export async function getPendingDeletion(dependencies: Dependencies, accessToken: string): Promise<PendingDeletion> {
  const { caller } = await authenticateAccessToken(dependencies, accessToken);
  return dependencies.database.runTenantQuery(caller.orgId, async (scope) => {
    const user = await getUser(scope, caller.userId);
    const kind = isLastBroker(user, await listUsers(scope)) ? 'organisation' : 'account';
    const organisation = await getOrganisation(scope);
    return { kind, accessToken, caller, fullName: user.fullName, organisationName: organisation.name };
  });
}

/** Signs in with the e-mailed code, for as long as one access token lasts. */
export async function startDeletion(
  dependencies: Dependencies,
  proof: { email: string; emailCode: string },
  ipAddress: string,
): Promise<PendingDeletion> {
  const input = { ...proof, deviceName: PRIVACY_MESSAGES.deletion.deviceName };
  const { accessToken } = await limitFailures(dependencies, { signInFailuresByIp: ipAddress }, () =>
    signIn(dependencies, input, ipAddress),
  );
  const deletion = await getPendingDeletion(dependencies, accessToken);
  await expireWithAccessToken(dependencies, deletion.caller);
  return deletion;
}

export function finishDeletion(
  dependencies: Dependencies,
  { kind, caller }: PendingDeletion,
  typedName: string,
): Promise<void> {
  return kind === 'account' ? eraseAccount(dependencies, caller) : eraseOrganisation(dependencies, caller, typedName);
}
