import fc from 'fast-check';
import { describeEachServer, type TestServer } from '../support/testServers';
import { expectInvariants } from './invariants';
import { Simulation } from './Simulation';
import { type Step, stepsArbitrary } from './steps';

const QUICK_RUN_COUNTS = { inMemory: 30, real: 5 };
const RUN_TIMEOUT_MS = 60_000;
const seed = Number(process.env.SEED ?? 1);

async function runSimulation(server: TestServer, steps: Step[]) {
  const simulation = await Simulation.create(server);
  try {
    for (const step of steps) {
      await simulation.runStep(step);
    }
    // The first round delivers every change, and the second pulls what the other phones delivered.
    await simulation.syncAllPhones();
    await simulation.syncAllPhones();
    await expectInvariants(simulation);
  } finally {
    await simulation.dispose();
  }
}

describeEachServer((getServer, isReal) => {
  const numRuns = Number(process.env.RUN_COUNT ?? QUICK_RUN_COUNTS[isReal ? 'real' : 'inMemory']);

  it(
    `loses nothing in ${numRuns} random runs with seed ${seed}`,
    () =>
      fc.assert(
        fc.asyncProperty(stepsArbitrary, async steps => runSimulation(await getServer(), steps)),
        // Shrinking repeats the run hundreds of times, which only the in-memory server is fast enough for.
        { seed, numRuns, endOnFailure: isReal, includeErrorInReport: true },
      ),
    numRuns * RUN_TIMEOUT_MS,
  );
});
