import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { parseArgs } from 'node:util';
import { languageSchema, LOCALES } from '@fuel-fleet/domain/language';
import { i18n } from '../../apps/mobile/src/i18n/i18n.ts';
import { tileImages, writeContactSheets } from './contact-sheet.ts';
import { listLayoutDefects } from './layout-defects.ts';
import { createPreviewEnvironment } from './preview-environment.ts';
import { openPreviewPhone } from './preview-phone.ts';
import type { Scenarios } from './scenario.ts';
import { applyVariant, parseVariant, type Variant } from './variants.ts';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');
/** One file per area lists the screens that its scenarios capture. A test compares them with the registered screens. */
const COVERAGE_DIRECTORY = path.join(import.meta.dirname, 'coverage');
/** Lets images decode and sheets fade in. */
const SETTLE_DELAY_MS = 250;
/** Each area has its own server, whose pool counts against PostgreSQL's connection limit. */
const MAX_CONCURRENT_AREAS = 4;
const README_SCREENSHOTS = ['loads/list', 'loads/new', 'payroll/pay', 'insights/dashboard', 'approvals/list'];

interface Capture {
  name: string;
  screenName: string;
}

// Each positional argument selects an area ("loads") or one of its scenarios ("loads/offline").
const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: '390x844-dark,390x844-light' },
    language: { type: 'string', default: 'en' },
    'font-scale': { type: 'string', default: '1' },
  },
});
const variants = values.variants.split(',').map(parseVariant);
const language = languageSchema.parse(values.language);
const fontScale = Number(values['font-scale']);
await i18n.changeLanguage(LOCALES[language]);

await using environment = await createPreviewEnvironment();

function getOutputPath(variant: Variant, ...segments: string[]): string {
  return path.join('screenshots', `${language}-${fontScale}x`, variant.name, ...segments);
}

async function runScenario(area: string, scenarioName: string, scenario: Scenarios[string]): Promise<Capture[]> {
  await using deployment = await environment.startDeployment();
  const phone = await openPreviewPhone(environment.browser, deployment, { language, fontScale });
  const { page, problems } = phone;
  const captures: Capture[] = [];

  async function captureScreen(name: string): Promise<void> {
    // React Navigation sets the page title to the name of the focused screen.
    captures.push({ name, screenName: await page.title() });
    for (const variant of variants) {
      await applyVariant(page, variant);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: getOutputPath(variant, area, `${name}.png`) });
      const defects = await page.evaluate(listLayoutDefects);
      if (defects.length > 0) {
        console.warn(`Check ${area}/${name} at ${variant.name}: ${defects.slice(0, 5).join('; ')}`);
      }
    }
  }

  try {
    await scenario({ ...deployment, phone, captureScreen });
  } catch (error) {
    problems.push(String(error));
    await captureScreen(`${scenarioName}-failure`);
  }
  for (const problem of new Set(problems)) {
    console.error(`${area}/${scenarioName}: ${problem}`);
    process.exitCode = 1;
  }
  await page.close();
  return captures;
}

async function captureArea(area: string): Promise<void> {
  const { SCENARIOS } = (await import(`./scenarios/${area}.ts`)) as { SCENARIOS: Scenarios };
  const isWholeArea = filters.length === 0 || filters.includes(area);
  const captures: Capture[] = [];
  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    if (isWholeArea || filters.includes(`${area}/${name}`)) {
      captures.push(...(await runScenario(area, name, scenario)));
    }
  }

  for (const variant of variants) {
    const imagePaths = captures.map(({ name }) => getOutputPath(variant, area, `${name}.png`));
    await writeContactSheets(imagePaths, variant, getOutputPath(variant, area));
  }
  if (isWholeArea && language === 'en') {
    // A web page, or a screen outside the navigator, has a title that is not a screen name.
    const titles = new Set(captures.map((capture) => capture.screenName));
    const screenNames = [...titles].filter((title) => /^\w+$/.test(title)).sort();
    await fs.mkdir(COVERAGE_DIRECTORY, { recursive: true });
    await fs.writeFile(path.join(COVERAGE_DIRECTORY, `${area}.txt`), `${screenNames.join('\n')}\n`);
  }
}

const areas = (await fs.readdir(SCENARIO_DIRECTORY)).map((fileName) => path.parse(fileName).name);
await Readable.from(areas).forEach(captureArea, {
  concurrency: Math.min(os.availableParallelism(), MAX_CONCURRENT_AREAS),
});

const readmeVariant = variants.find((variant) => variant.name === '390x844-light');
if (readmeVariant !== undefined && language === 'en' && fontScale === 1 && filters.length === 0) {
  const imagePaths = README_SCREENSHOTS.map((name) => getOutputPath(readmeVariant, `${name}.png`));
  await tileImages(imagePaths, imagePaths.length, 'docs/screens.png');
}
console.log(`Screenshots and contact sheets are in ${variants.map((variant) => getOutputPath(variant)).join(', ')}`);
