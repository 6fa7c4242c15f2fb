import initSqlJs, { type SqlJsStatic } from 'sql.js';

import type { Clock } from '../../src/platform/device';
import type { NotificationPermission } from '../../src/platform/notifications';
import { FakeFileSystem } from '../fakes/fake-file-system';
import { FakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { AppProcess } from './app-process';
import { FaultInjector } from './fault-injector';
import { createProcessStorage } from './process-storage';
import { SystemUi } from './system-ui';
import { createTestPlatform } from './test-platform';

/** Epoch milliseconds, a Date, or a local date and time such as `2027-01-10T10:00`. */
type Instant = number | Date | string;

export interface TestDeviceOptions {
  currentTime?: Instant;
  freeBytes?: number;
  notificationPermission?: NotificationPermission;
}

/** One simulated phone. Its files, clock and system state outlive the app's process. */
export class TestDevice extends SystemUi {
  readonly clock: Clock = { getEpochMs: () => this.epochMs };
  /** Direct access for a test, which faults and termination do not affect. */
  readonly fileSystem = new FakeFileSystem();
  readonly notificationScheduler = new FakeNotificationScheduler(this.clock);
  readonly faults = new FaultInjector();

  private epochMs = new Date('2027-01-10T10:00').getTime();
  private readonly sqlJs: SqlJsStatic;
  private launch: ReturnType<TestDevice['startProcess']>;

  constructor(sqlJs: SqlJsStatic) {
    super();
    this.sqlJs = sqlJs;
    this.launch = this.startProcess();
  }

  /** The platform of the current process. `restart` replaces it. */
  get platform() {
    return this.launch.platform;
  }

  setClock(time: Instant) {
    this.epochMs = new Date(time).getTime();
  }

  advanceClock(durationMs: number) {
    this.epochMs += durationMs;
  }

  /** Until `restart`, generates the same UUIDs on every run. They start with the digit `prefix`. */
  generateSequentialIds(prefix = 1) {
    let idCount = 0;
    this.platform.crypto.createUuid = () =>
      `${prefix}0000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  }

  createExternalFile(bytes: Uint8Array) {
    return this.fileSystem.createExternalFile(bytes);
  }

  /** Opens a file from another app. Before the app subscribes, this is a cold start. */
  openIncomingFile(bytes: Uint8Array) {
    this.incomingFiles.emit(this.createExternalFile(bytes));
  }

  /** Ends the process without warning: its later calls have no effect and never settle. */
  terminate() {
    this.launch.appProcess.terminate();
    this.incomingFiles.removeListeners();
    this.lifecycleListeners.clear();
    this.notificationScheduler.taps.removeListeners();
  }

  /** Terminates the process, clears injected faults, and starts a new process. */
  async restart() {
    this.terminate();
    // Lets a database call that is already in flight finish before its connection closes.
    await new Promise((resolve) => setTimeout(resolve, 0));
    await this.launch.storage.closeDatabases();
    this.faults.clear();
    this.isSplashScreenVisible = true;
    this.launch = this.startProcess();
    return this.platform;
  }

  private startProcess() {
    const { faults, fileSystem, sqlJs } = this;
    const appProcess = new AppProcess();
    const storage = createProcessStorage({ appProcess, faults, fileSystem, sqlJs });
    return { appProcess, storage, platform: createTestPlatform(this, appProcess, storage) };
  }
}

export async function createTestDevice(options: TestDeviceOptions = {}) {
  const device = new TestDevice(await initSqlJs());
  if (options.currentTime !== undefined) device.setClock(options.currentTime);
  if (options.freeBytes !== undefined) device.fileSystem.setFreeBytes(options.freeBytes);
  device.notificationScheduler.permission = options.notificationPermission ?? 'undetermined';
  return device;
}
