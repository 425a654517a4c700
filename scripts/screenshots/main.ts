import fs from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { writeContactSheets } from './contact-sheet.ts';
import { createPreviewEnvironment } from './preview-environment.ts';
import { openPreviewPhone } from './preview-phone.ts';
import type { Scenarios } from './scenario.ts';

const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Lets images decode and sheets fade in. */
const SETTLE_DELAY_MS = 250;

// Each positional argument selects an area ("loads") or one of its scenarios ("loads/offline").
const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { width: { type: 'string', default: '390' }, 'font-scale': { type: 'string', default: '1' } },
});
const phoneOptions = { width: Number(values.width), fontScale: Number(values['font-scale']) };
const outputDirectory = path.join('screenshots', `${phoneOptions.width}dp-${phoneOptions.fontScale}x`);

await using environment = await createPreviewEnvironment();

/** Returns the path of each captured screen, without its colour scheme suffix. */
async function runScenario(area: string, scenarioName: string, scenario: Scenarios[string]): Promise<string[]> {
  await using deployment = await environment.startDeployment();
  const phone = await openPreviewPhone(environment.browser, deployment, phoneOptions);
  const pathPrefixes: string[] = [];

  async function captureScreen(name: string): Promise<void> {
    const pathPrefix = path.join(outputDirectory, area, name);
    pathPrefixes.push(pathPrefix);
    for (const colorScheme of COLOR_SCHEMES) {
      await phone.page.emulateMedia({ colorScheme });
      await phone.page.waitForTimeout(SETTLE_DELAY_MS);
      await phone.page.screenshot({ path: `${pathPrefix}.${colorScheme}.png` });
    }
  }

  try {
    await scenario({ ...deployment, phone, captureScreen });
  } catch (error) {
    phone.problems.push(String(error));
    await captureScreen(`${scenarioName}-failure`);
  }
  for (const problem of new Set(phone.problems)) {
    console.error(`${area}/${scenarioName}: ${problem}`);
    process.exitCode = 1;
  }
  await phone.page.close();
  return pathPrefixes;
}

for (const fileName of await fs.readdir(path.join(import.meta.dirname, 'scenarios'))) {
  const area = path.parse(fileName).name;
  const { SCENARIOS } = (await import(`./scenarios/${fileName}`)) as { SCENARIOS: Scenarios };
  const pathPrefixes: string[] = [];
  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    if (filters.length === 0 || filters.includes(area) || filters.includes(`${area}/${name}`)) {
      pathPrefixes.push(...(await runScenario(area, name, scenario)));
    }
  }
  for (const colorScheme of COLOR_SCHEMES) {
    const imagePaths = pathPrefixes.map((pathPrefix) => `${pathPrefix}.${colorScheme}.png`);
    await writeContactSheets(imagePaths, path.join(outputDirectory, `${area}-${colorScheme}`));
  }
}
console.log(`Screenshots are in ${outputDirectory}`);
