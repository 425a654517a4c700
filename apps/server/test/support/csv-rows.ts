import Papa from 'papaparse';

/** Downloads a CSV file and returns its rows, keyed by header. */
export async function fetchCsvRows(client, path) {
  const content = await client.fetchBody('GET', path);
  return Papa.parse(content.toString('utf8'), { header: true, delimiter: ',', skipEmptyLines: true }).data;
}
