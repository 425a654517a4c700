/** Posts to `/auth/<path>` from `remoteAddress`, and returns `{ statusCode, body }`. */
export async function postAuth(server, path, payload, remoteAddress = '127.0.0.1') {
  const response = await server.app.inject({ method: 'POST', url: `/auth/${path}`, payload, remoteAddress });
  return { statusCode: response.statusCode, body: response.body === '' ? undefined : response.json() };
}

/** Sends `requestCount` requests at once, and returns the number of responses with each status code. */
export async function countStatusCodes(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const counts = {};
  for (const { statusCode } of responses) {
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
}

export function listTableRows(server, tableName) {
  return server.dependencies.database.runSystemQuery(({ transaction }) =>
    transaction.selectFrom(tableName).selectAll().execute(),
  );
}

export function markUserInactive(server, user) {
  return server.dependencies.database.runTenantTransaction(user.orgId, ({ transaction }) =>
    transaction.updateTable('users').set({ active: false }).where('id', '=', user.id).execute(),
  );
}
