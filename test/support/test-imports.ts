/** `content` is bytes, or the lines of a CSV file. */
export function sendImport(client, kind, content, { dryRun = false, mapping = {} } = {}) {
  const query = new URLSearchParams({ dryRun: String(dryRun), mapping: JSON.stringify(mapping) });
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return client.sendRequest('POST', `/imports/${kind}?${query}`, bytes);
}

/** Returns the import's result, and throws unless the file is accepted. */
export async function importFile(client, kind, content, options = {}) {
  const { statusCode, body } = await sendImport(client, kind, content, options);
  if (statusCode !== 200) {
    throw new Error(`Import of kind=${kind} returned ${statusCode}: ${JSON.stringify(body)}`);
  }
  return body;
}
