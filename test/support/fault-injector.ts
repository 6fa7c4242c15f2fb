import { createDiskFullError } from '../fakes/fake-file-system';
import type { AppProcess } from './app-process';

/** A `diskFull` fault persists. An `ioError` fails one operation, so that later ones can succeed. */
export const faultKinds = ['diskFull', 'ioError', 'termination'] as const;

export type FaultKind = (typeof faultKinds)[number];

/**
 * How an operation behaves on a full disk: a `write` always fails, a `cleanup` (deletion, ROLLBACK)
 * never does, and any `other` fails only as the operation that the fault was scheduled for.
 */
export type OperationKind = 'write' | 'cleanup' | 'other';

interface ScheduledFault {
  operationNumber: number;
  kind: FaultKind;
  onInjected: () => void;
}

/** Counts database statements and mutating file operations, and makes one of them fail. */
export class FaultInjector {
  /** The SQL text or file operation of each counted step since `clear` or `failAt`. */
  operations: string[] = [];

  private scheduledFault: ScheduledFault | null = null;
  private isDiskFull = false;

  get operationCount() {
    return this.operations.length;
  }

  /**
   * Restarts the count and fails operation `operationNumber`, counted from 1, before it has any
   * effect. Resolves on injection: race it against a call that termination leaves pending.
   */
  failAt(operationNumber: number, kind: FaultKind) {
    this.clear();
    return new Promise<void>((onInjected) => {
      this.scheduledFault = { operationNumber, kind, onInjected };
    });
  }

  /** Fails every write from now until `clear`. */
  fillDisk() {
    this.isDiskFull = true;
  }

  clear() {
    this.operations = [];
    this.scheduledFault = null;
    this.isDiskFull = false;
  }

  /** Called before each counted operation. Throws if the operation must not run. */
  checkOperation(appProcess: AppProcess, kind: OperationKind, description: string) {
    this.operations.push(description);
    const fault = this.scheduledFault;
    const isTarget = fault?.operationNumber === this.operationCount;
    if (isTarget) {
      fault.onInjected();
      if (fault.kind === 'termination') {
        appProcess.terminate();
        throw new Error(`The process was terminated before ${description}`);
      }
      if (fault.kind === 'ioError') throw new Error(`EIO: I/O error in ${description}`);
      this.isDiskFull = true;
    }
    if (isTarget ? kind !== 'cleanup' : this.isDiskFull && kind === 'write') {
      throw createDiskFullError();
    }
  }
}
