import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';

/** Downloads a ZIP archive and returns the text of each entry, by path. */
export async function fetchZipEntries(client, path, encoding = 'utf8') {
  const archive = await yauzl.fromBufferPromise(await client.fetchBody('GET', path));
  const entries = {};
  for await (const entry of archive.eachEntry()) {
    entries[entry.fileName] = (await buffer(await archive.openReadStreamPromise(entry))).toString(encoding);
  }
  return entries;
}
