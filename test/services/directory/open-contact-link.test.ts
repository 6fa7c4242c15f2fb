import { openContactLink } from '../../../src/services/directory/open-contact-link';
import { startServices } from '../../support/seed-records';

it('names the number if no app handles the call', async () => {
  const { context } = await startServices();
  context.platform.appShell.openUrl = () => Promise.reject(new Error('No activity found'));
  const link = { channel: 'phone', address: '555 0100', url: 'tel:5550100' } as const;

  await expect(openContactLink(context, link)).rejects.toMatchObject({
    title: 'Could not start the call',
    message: expect.stringContaining('555 0100'),
  });
});
