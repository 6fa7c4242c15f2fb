import type { Platform } from '../../../src/platform/platform';
import { revokePinScopesAfterBackground } from '../../../src/services/pin/revoke-pin-scopes';
import { startServices, type ServiceDevice } from '../../support/seed-records';

const scope = 'severities';
let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
  phone.context.authorizedPinScopes.add(scope);
  revokePinScopesAfterBackground(phone.context);
});

function simulateBackground(durationMs: number) {
  phone.device.setLifecycle('background');
  phone.device.advanceClock(durationMs);
  phone.device.setLifecycle('foreground');
}

it.each([
  [59_999, true],
  [60_000, false],
  [-3_600_000, false],
])('after %d ms in the background, authorization is %s', (durationMs, expected) => {
  simulateBackground(durationMs);

  expect(phone.context.authorizedPinScopes.has(scope)).toBe(expected);
});

const systemUiCalls: Record<string, (platform: Platform) => Promise<unknown>> = {
  camera: ({ photoPicker }) => photoPicker.takePhoto(),
  gallery: ({ photoPicker }) => photoPicker.pickPhotos(1),
  'document picker': ({ documentPicker }) => documentPicker.pickFile(),
  'share sheet': ({ shareSheet }) =>
    shareSheet.shareFiles({ paths: [], mimeType: 'application/pdf', subject: '' }),
};

it.each(Object.entries(systemUiCalls))(
  'keeps the authorization while the %s is open',
  async (_name, openSystemUi) => {
    const pendingCall = openSystemUi(phone.context.platform);
    simulateBackground(600_000);
    await pendingCall;

    expect(phone.context.authorizedPinScopes.has(scope)).toBe(true);
  },
);

it('gives no exemption once the camera has closed', async () => {
  await phone.context.platform.photoPicker.takePhoto();

  simulateBackground(60_000);

  expect(phone.context.authorizedPinScopes.has(scope)).toBe(false);
});
