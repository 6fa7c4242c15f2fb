import { LowStorageError } from '../../src/domain/errors';
import { classifyWriteError } from '../../src/services/files/free-space';
import { faultKinds, type FaultKind } from '../support/fault-injector';
import type { ServiceDevice } from '../support/seed-records';
import type { TestDevice } from '../support/test-device';
import { readStateAfterRestart, startCopy, type DeviceSnapshot } from './device-snapshot';

type Outcome =
  | { status: 'succeeded'; result: unknown }
  | { status: 'failed'; error: unknown }
  | { status: 'terminated' };

interface FaultScenario {
  snapshot: DeviceSnapshot;
  /** Whenever it resolves, its result must equal that of a run without a fault. */
  runOperation: (phone: ServiceDevice) => Promise<unknown>;
  /** True if the operation leaves the rows and stored files as they are, as a PDF export does. */
  isReadOnly?: boolean;
}

// A fault in a background task is logged.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

/** Runs `runOperation` with a fault at its statement or file operation `stepNumber`. */
export function runWithFault(
  device: TestDevice,
  stepNumber: number,
  kind: FaultKind,
  runOperation: () => Promise<unknown>,
): Promise<Outcome> {
  const injection = device.faults.failAt(stepNumber, kind);
  const completion = runOperation().then<Outcome, Outcome>(
    (result) => ({ status: 'succeeded', result }),
    (error) => ({ status: 'failed', error }),
  );
  if (kind !== 'termination') return completion;
  return Promise.race([completion, injection.then<Outcome>(() => ({ status: 'terminated' }))]);
}

async function runWithoutFault({ snapshot, runOperation }: FaultScenario) {
  const phone = await startCopy(snapshot);
  phone.device.faults.clear();
  const result = await runOperation(phone);
  const steps = [...phone.device.faults.operations];
  const newState = await readStateAfterRestart(phone);
  const oldState = await readStateAfterRestart(await startCopy(snapshot));
  return { result, steps, oldState, newState };
}

type Baseline = Awaited<ReturnType<typeof runWithoutFault>>;

async function expectAtomicStep(
  { snapshot, runOperation }: FaultScenario,
  { result, oldState, newState }: Baseline,
  stepNumber: number,
  kind: FaultKind,
) {
  const phone = await startCopy(snapshot);
  const { device, context } = phone;

  const outcome = await runWithFault(device, stepNumber, kind, () => runOperation(phone));

  expect(device.faults.operationCount).toBeGreaterThanOrEqual(stepNumber);
  if (outcome.status === 'succeeded') expect(outcome.result).toEqual(result);
  if (outcome.status === 'failed' && kind === 'diskFull') {
    // useAction classifies an error in this way before it shows the message.
    expect(await classifyWriteError(context, outcome.error)).toBeInstanceOf(LowStorageError);
  }
  if (outcome.status !== 'terminated') {
    // A transaction that stayed open would take the next acknowledged write with it.
    const { runExclusive } = context.storage;
    expect(await runExclusive(async (database) => database.isInTransaction())).toBe(false);
  }
  const state = await readStateAfterRestart(phone);
  if (outcome.status === 'terminated') expect([oldState, newState]).toContainEqual(state);
  else expect(state).toEqual(outcome.status === 'succeeded' ? newState : oldState);
}

/**
 * Declares the tests that inject each kind of fault at each step of an operation, and restart.
 * Success must leave the new state, a reported failure the old one, and termination either.
 */
export function describeFaultSweep(name: string, createScenario: () => Promise<FaultScenario>) {
  describe(name, () => {
    let scenario: FaultScenario;
    let baseline: Baseline;

    beforeAll(async () => {
      scenario = await createScenario();
      baseline = await runWithoutFault(scenario);
      const { steps, oldState, newState } = baseline;
      expect(steps).not.toEqual([]);
      if (scenario.isReadOnly) expect(newState).toEqual(oldState);
      else expect(newState).not.toEqual(oldState);
    });

    it.each(faultKinds)('is atomic with the fault %s at each step', async (kind) => {
      for (const [index, step] of baseline.steps.entries()) {
        // The diskFull sweep already fails each read once.
        if (kind === 'ioError' && /^\s*(SELECT|PRAGMA)/i.test(step)) continue;
        await expectAtomicStep(scenario, baseline, index + 1, kind).catch((cause) => {
          throw new Error(`${kind} at step ${index + 1}: ${step}\n${cause.message}`, { cause });
        });
      }
    });
  });
}
