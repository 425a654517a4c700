/** Sends a request and returns `{ statusCode, headers, body }`. A body that is not JSON is a Buffer. */
export async function sendRequest(server, method, path, body, accessToken, headers = {}) {
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const response = await fetch(`${server.url}${path}`, {
    method,
    headers: {
      ...headers,
      ...(isJson && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const hasJsonBody = response.headers.get('content-type')?.includes('json');
  return {
    statusCode: response.status,
    headers: response.headers,
    body: hasJsonBody ? JSON.parse(await response.text()) : Buffer.from(await response.arrayBuffer()),
  };
}

/** Calls the HTTP API as one signed-in user. */
export class TestClient {
  constructor(server, session, headers = {}) {
    this.server = server;
    this.session = session;
    this.user = session.user;
    this.headers = headers;
  }

  sendRequest(method, path, body) {
    return sendRequest(this.server, method, path, body, this.session.accessToken, this.headers);
  }

  /** Returns the response body, and throws unless the request succeeds. */
  async fetchBody(method, path, body) {
    const response = await this.sendRequest(method, path, body);
    if (response.statusCode >= 300) {
      throw new Error(`${method} ${path} returned ${response.statusCode}: ${JSON.stringify(response.body)}`);
    }
    return response.body;
  }

  /** Replaces an access token that expired because a test advanced the clock. */
  async refreshSession() {
    this.session = await this.fetchBody('POST', '/auth/refresh', { refreshToken: this.session.refreshToken });
  }

  /** Returns the record's result. */
  async pushRecord(record, requestFields = {}) {
    const { results } = await this.fetchBody('POST', '/sync/push', { records: [record], ...requestFields });
    return results[0];
  }

  pullChanges(since = '') {
    return this.fetchBody('GET', `/sync/changes?since=${since}`);
  }

  /** Returns the existing records of `type` in the first page of a full pull. */
  async pullRecords(type) {
    const { records } = await this.pullChanges();
    return records.filter((record) => record.type === type && !record.deleted);
  }
}
