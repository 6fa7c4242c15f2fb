import type { ExternalFile } from '../../src/platform/file-system';
import { importBundle } from '../../src/services/bundles/import-bundle';
import { seedAudit } from '../sample-data/seed-audit';
import { exportBundleFile, seedAnswers, sendRequest } from '../sample-data/seed-exchange';
import { createScenario } from '../scenario-runner/create-scenario';
import {
  createPendingPromise,
  type ScenarioDevice,
  type ScenarioEnvironment,
} from '../scenario-runner/environment';
import type { Scenario } from '../scenario-runner/scenario';
import { createExternalFile } from '../stand-ins/blobs';

async function seedSignedAudit({ context }: ScenarioDevice): Promise<string> {
  return (await seedAudit(context, { isSigned: true })).auditId;
}

async function createRequest(auditor: ScenarioDevice): Promise<ExternalFile> {
  return exportBundleFile(auditor, await seedSignedAudit(auditor));
}

async function createForeignRequest(environment: ScenarioEnvironment): Promise<ExternalFile> {
  return createRequest(await environment.createDevice());
}

async function createResponse(
  environment: ScenarioEnvironment,
  auditor: ScenarioDevice,
): Promise<ExternalFile> {
  const auditee = await environment.createDevice();
  const auditId = await seedSignedAudit(auditor);
  await sendRequest(auditor, auditee, auditId);
  await seedAnswers(auditee, auditId);
  return exportBundleFile(auditee, auditId, 'response');
}

function createImportScenario(
  name: string,
  expectedText: string,
  createFile: (environment: ScenarioEnvironment) => Promise<ExternalFile> | ExternalFile,
): Scenario {
  async function prepare(environment: ScenarioEnvironment): Promise<void> {
    const file = await createFile(environment);
    environment.platform.documentPicker.pickFile = async () => file;
  }
  return createScenario(`import-${name}`, prepare, ['Import bundle'], expectedText);
}

function createSendScenario(
  name: string,
  controlNames: string[],
  expectedText: string,
  replacePlatform?: (platform: ScenarioEnvironment['platform']) => void,
): Scenario {
  async function prepare(environment: ScenarioEnvironment): Promise<void> {
    await seedSignedAudit(environment);
    replacePlatform?.(environment.platform);
  }
  return createScenario(
    `send-${name}`,
    prepare,
    ['Crushing plant walkdown', 'Send bundle', ...controlNames],
    expectedText,
  );
}

export const scenarios: Scenario[] = [
  createImportScenario('success', 'Audit received', createForeignRequest),
  createImportScenario('response', 'Response received', (environment) =>
    createResponse(environment, environment),
  ),
  createImportScenario('progress', '60% done', async (environment) => {
    const file = await createForeignRequest(environment);
    environment.platform.imageEncoder.encodeJpeg = createPendingPromise;
    return file;
  }),
  createImportScenario('invalid', 'not a valid audit bundle', () =>
    createExternalFile(new Blob(['Meeting notes'])),
  ),
  createImportScenario('backup-file', 'This is a backup file', () =>
    createExternalFile(new Blob(['PK\x03\x04'.padEnd(30, '\0'), 'manifest.json'])),
  ),
  createImportScenario('no-matching-audit', 'No matching audit', async (environment) =>
    createResponse(environment, await environment.createDevice()),
  ),
  createImportScenario('replace', 'Replace the earlier import?', async (environment) => {
    const file = await createForeignRequest(environment);
    await importBundle(environment.context, file);
    return file;
  }),
  createImportScenario('newer-version', 'needs a newer app', () =>
    createExternalFile(new Blob(['{"formatVersion":99}'])),
  ),
  createImportScenario('own-audit', 'You created this audit', createRequest),
  createSendScenario('options', [], 'Small enough to email'),
  createSendScenario('too-large', ['Full size'], 'Too large for most email', ({ fileSystem }) => {
    const { getFileSize, readBytes } = fileSystem;
    // Makes each stored photo appear to be 4 MB.
    fileSystem.getFileSize = async (path) =>
      /^documents.*jpg$/.test(path) ? 4_000_000 : getFileSize.call(fileSystem, path);
    // A read past the real end returns the last bytes, so that the photo is not taken as damaged.
    fileSystem.readBytes = async (path, offset, byteCount) => {
      const sizeBytes = (await getFileSize.call(fileSystem, path)) ?? 0;
      const actualOffset = offset < sizeBytes ? offset : Math.max(sizeBytes - byteCount, 0);
      return readBytes.call(fileSystem, path, actualOffset, byteCount);
    };
  }),
  createSendScenario('progress', ['Share file'], 'Preparing the file', ({ fileSystem }) => {
    fileSystem.readBase64 = createPendingPromise;
  }),
  createSendScenario('low-storage', ['Share file'], 'Not enough storage', ({ fileSystem }) => {
    fileSystem.getFreeBytes = async () => 0;
  }),
];
