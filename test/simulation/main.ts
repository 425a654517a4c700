import os from 'node:os';
import { parseArgs } from 'node:util';
import { runSimulation } from './run-simulation.ts';

const PROGRESS_INTERVAL_SEEDS = 50;

const { values: options } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    to: { type: 'string', default: '1000' },
    repeat: { type: 'string', default: '1' },
    parallelism: { type: 'string', default: String(Math.min(os.availableParallelism(), 8)) },
    bail: { type: 'boolean', default: false },
  },
});

function getIntegerOption(name, min) {
  const value = Number(options[name]);
  if (!Number.isSafeInteger(value) || value < min) {
    console.error(`--${name}=${options[name]} is not an integer of at least ${min}`);
    process.exit(2);
  }
  return value;
}

const firstSeed = getIntegerOption('from', 0);
const lastSeed = getIntegerOption('to', firstSeed);
const repeatCount = getIntegerOption('repeat', 1);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) =>
  Array(repeatCount).fill(firstSeed + index),
).flat();

function printSeedResult({ seed, violations }, finishedCount) {
  for (const violation of violations) {
    console.error(`Seed ${seed}: ${violation}`);
  }
  if (finishedCount % PROGRESS_INTERVAL_SEEDS === 0) {
    console.log(`${finishedCount} of ${seeds.length} seeds after ${Math.round(process.uptime())} s`);
  }
}

const { seedCount, failures, serverCrashes, faultCounts, checkedWorkCounts } = await runSimulation({
  seeds,
  parallelism: getIntegerOption('parallelism', 1),
  stopsAtFailure: options.bail,
  onSeedFinished: printSeedResult,
});

console.log('Injected faults:', faultCounts);
console.log('Checked work:', checkedWorkCounts);
serverCrashes.forEach((crash) => console.error(crash));
const failedSeeds = failures.map((failure) => failure.seed).join(', ') || 'none';
console.log(`${seedCount} seeds in ${Math.round(process.uptime())} s. Failed seeds: ${failedSeeds}`);
process.exitCode = failures.length > 0 || serverCrashes.length > 0 ? 1 : 0;
