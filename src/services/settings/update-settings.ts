import type { Settings } from '../../domain/records/settings';
import { writeSingleton } from '../../storage/settings-records';
import type { ServiceContext } from '../service-context';

export async function updateSettings(
  context: ServiceContext,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  await writeSingleton(context.storage, 'settings', (settings) => ({ ...settings, ...changes }));
}
