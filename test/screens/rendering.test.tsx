import { act, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { drawSignature } from '../support/drawing';
import { sendRequest, startAnsweredExchange, startExchange } from '../support/exchange';
import { openAudit, startFindingWithoutPhoto } from '../support/finding-editor';
import { drawDiagonal, openAnnotator } from '../support/photo-screens';
import { renderedIds } from '../support/profile-renders';
import { renderApp, type RenderedApp } from '../support/render-app';
import { seedFinding, type ServiceDevice } from '../support/seed-records';
import { openSignatureScreen } from '../support/signature-screen';
import { createTestDevice } from '../support/test-device';

function mockProfiledModule(path: string, exportName: string, getId: (props) => string) {
  const { profileRenders } = jest.requireActual('../support/profile-renders');
  const actualModule = jest.requireActual(path);
  return { ...actualModule, [exportName]: profileRenders(actualModule[exportName], getId) };
}

// Every control is a Touchable or a TextField, and every stroke is in one of the two layers.
jest.mock('../../src/ui/touchable', () =>
  mockProfiledModule('../../src/ui/touchable', 'Touchable', ({ label }) => label),
);
jest.mock('../../src/ui/text-field', () =>
  mockProfiledModule('../../src/ui/text-field', 'TextField', ({ label }) => label),
);
jest.mock('../../src/components/annotator/markup-layer', () =>
  mockProfiledModule(
    '../../src/components/annotator/markup-layer',
    'MarkupLayer',
    ({ markup }) => `layer of ${markup.map(({ tool }) => tool).join()}`,
  ),
);
jest.mock('../../src/screens/signature/signature-ink', () =>
  mockProfiledModule(
    '../../src/screens/signature/signature-ink',
    'SignatureInk',
    ({ strokes }) => `stroke count ${strokes.length}`,
  ),
);

/** Returns the ids of the renders that `action` causes. */
async function recordRenders(action: () => Promise<unknown>) {
  renderedIds.length = 0;
  await action();
  return [...renderedIds];
}

describe('a pen movement', () => {
  /** fireGestureHandler always ends the gesture, so this sends the events of an unfinished one. */
  async function movePen(surfaceLabel: string, xPositions: number[]) {
    const { handlerTag } = getByGestureTestId(surfaceLabel);
    for (const x of xPositions) {
      const event = { handlerTag, state: State.ACTIVE, x, y: 100 };
      await act(async () => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
    }
  }

  it('re-renders only the stroke being drawn on a photo', async () => {
    const { app } = await openAnnotator();
    await drawDiagonal(app);
    await app.press('Pen');
    expect(renderedIds).toEqual(expect.arrayContaining(['Pen', 'layer of arrow']));

    const ids = await recordRenders(() => movePen('Drawing area', [100, 110, 120]));

    expect(ids).toEqual(['layer of pen', 'layer of pen', 'layer of pen']);
  });

  it('re-renders only the stroke being drawn on the signature pad', async () => {
    const { app } = await openSignatureScreen();
    await drawSignature(app);
    await drawSignature(app);
    expect(renderedIds).toEqual(expect.arrayContaining(['Confirm', 'stroke count 2']));

    const ids = await recordRenders(() => movePen('Signature pad', [100, 110, 120]));

    expect(ids).toEqual(['stroke count 1', 'stroke count 1', 'stroke count 1']);
  });
});

describe('a keystroke', () => {
  async function openStoredAudit({ device }: ServiceDevice) {
    await device.restart();
    const app = await renderApp(device);
    await app.press(/^Crushing plant walkdown/);
    return app;
  }

  async function openNewFinding() {
    const { app } = await openAudit((phone, auditId) =>
      seedFinding(phone, auditId, { description: 'Ladder broken', siteArea: 'Crusher' }),
    );
    await startFindingWithoutPhoto(app);
    await app.findByRole('button', { name: 'Guard missing' });
    await app.press(/^Area, required action, assignee/);
    await app.findByRole('radio', { name: 'Crusher' });
    return app;
  }

  const openersByFieldLabel: Record<string, () => Promise<RenderedApp>> = {
    Area: openNewFinding,
    'Required action': openNewFinding,
    'Signer name': async () => (await openSignatureScreen()).app,
    async Title() {
      const app = await renderApp(await createTestDevice());
      await app.press('New audit');
      return app;
    },
    async 'Response note'() {
      const { auditor, auditee, auditId } = await startExchange();
      await sendRequest(auditor, auditee, auditId);
      const app = await openStoredAudit(auditee);
      await app.press(/^1\. Guard missing/);
      // The first saved answer changes the progress bar and the buttons.
      await app.type('Response note', 'G');
      await app.findByText('1 of 2 answered');
      return app;
    },
    async 'Review note'() {
      const app = await openStoredAudit((await startAnsweredExchange()).auditor);
      await app.press('Review 2 responses');
      return app;
    },
  };

  it.each(Object.entries(openersByFieldLabel))('re-renders only %s', async (label, openEditor) => {
    const app = await openEditor();
    await app.type(label, 'Gu');

    const ids = await recordRenders(() => app.type(label, 'Gua'));

    expect(new Set(ids)).toEqual(new Set([label]));
  });

  it('re-renders only the description and its suggestions', async () => {
    const app = await openNewFinding();
    const waitForRemoval = (name: string) =>
      waitFor(() => expect(app.queryByRole('button', { name })).not.toBeOnTheScreen());
    await app.type('Description', 'Guar');
    await waitForRemoval('Damaged cable');

    const ids = await recordRenders(async () => {
      await app.type('Description', 'Guarx');
      await waitForRemoval('Guard missing');
    });

    expect(new Set(ids)).toEqual(new Set(['Description', 'Guard missing']));
  });
});
