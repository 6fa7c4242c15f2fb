import { JSONParser, TokenType } from '@streamparser/json';

import { formatByteSize } from '../../domain/byte-size';
import {
  BundleError,
  createInvalidBundleError,
  createOverLimitError,
} from '../../domain/exchange/bundle-errors';
import {
  maxBundleTokenCount,
  maxNestingDepth,
  maxRecordByteCount,
  maxRecordTokenCount,
} from './bundle-format';

/** An element of a top-level array, or a top-level field. An array's own record is empty. */
export interface JsonRecord {
  key: string;
  isElement: boolean;
  value: unknown;
}

export function createNotABundleError(): BundleError {
  return new BundleError(
    'invalid',
    'It does not begin like a bundle. Choose the file whose name ends in .auditbundle.',
  );
}

/** Splits one JSON object into records, holding no more than one record in memory. */
export class JsonRecordParser {
  // Without the buffers, the tokenizer allocates a string for every digit and every escape.
  private readonly parser = new JSONParser({
    paths: ['$.*', '$.*.*'],
    stringBufferSize: 64 * 1024,
    numberBufferSize: 1024,
  });
  private records: JsonRecord[] = [];
  private depth = 0;
  private totalTokenCount = 0;
  private recordTokenCount = 0;
  private recordByteCount = 0;

  constructor() {
    this.parser.onToken = ({ token }) => this.checkToken(token);
    this.parser.onValue = ({ value, key, parent, stack }) => {
      if (stack.length === 1 && parent && typeof key === 'string') {
        Reflect.deleteProperty(parent, key);
        this.addRecord({ key, isElement: false, value });
      } else if (Array.isArray(parent)) {
        parent.pop();
        this.addRecord({ key: String(stack[1]?.key), isElement: true, value });
      }
    };
  }

  /** False at the end of a truncated file. */
  get isEnded(): boolean {
    return this.parser.isEnded;
  }

  /** Returns the records that end in `chunk`. */
  parseChunk(chunk: Uint8Array): JsonRecord[] {
    this.records = [];
    this.recordByteCount += chunk.length;
    try {
      this.parser.write(chunk);
    } catch (error) {
      if (error instanceof BundleError) throw error;
      if (this.totalTokenCount === 0) throw createNotABundleError();
      throw createInvalidBundleError('Its contents are damaged, or are not UTF-8 JSON.', error);
    }
    if (this.recordByteCount > maxRecordByteCount) {
      throw createOverLimitError(`${formatByteSize(maxRecordByteCount)} in one record`);
    }
    return this.records;
  }

  private addRecord(record: JsonRecord): void {
    this.records.push(record);
    this.recordTokenCount = 0;
    this.recordByteCount = 0;
  }

  private checkToken(token: TokenType): void {
    if (this.totalTokenCount === 0 && token !== TokenType.LEFT_BRACE) throw createNotABundleError();
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    this.totalTokenCount += 1;
    this.recordTokenCount += 1;
    if (this.depth > maxNestingDepth) {
      throw createInvalidBundleError(`It is nested more than ${maxNestingDepth} levels deep.`);
    }
    if (this.recordTokenCount > maxRecordTokenCount) {
      throw createOverLimitError(`${maxRecordTokenCount.toLocaleString()} tokens in one record`);
    }
    if (this.totalTokenCount > maxBundleTokenCount) {
      throw createOverLimitError(`${maxBundleTokenCount.toLocaleString()} tokens`);
    }
  }
}
