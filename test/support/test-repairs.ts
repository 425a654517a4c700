import { createFleet, inviteMember } from './test-fleet.ts';

/** Creates a fleet with a mechanic, and an open repair request that is assigned to them. */
export async function createRepairFleet(server) {
  const fleet = await createFleet(server);
  const mechanic = await inviteMember(fleet.broker, 'mechanic', { fullName: 'Gus Papadakis' });
  const input = { truckId: fleet.truck.id, description: 'Air leak at the trailer', mechanicId: mechanic.user.id };
  const request = await fleet.broker.fetchBody('POST', '/repair-requests', input);
  return { ...fleet, mechanic, input, request, requestPath: `/repair-requests/${request.id}` };
}
