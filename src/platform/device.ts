export interface Clock {
  getEpochMs(): number;
}

export interface Crypto {
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns the lowercase hexadecimal SHA-256 digest of the UTF-8 encoding of `text`. */
  computeSha256(text: string): Promise<string>;
}

export interface Haptics {
  playSuccess(): void;
  playError(): void;
  playSelection(): void;
}

export type LifecycleState = 'foreground' | 'background';

export interface AppShell {
  /** Returns the unsubscribe function. */
  subscribeToLifecycle(listener: (state: LifecycleState) => void): () => void;
  hideSplashScreen(): void;
  /** Sets the appearance of system UI, such as the keyboard and the date picker. */
  setColorScheme(theme: 'system' | 'light' | 'dark'): void;
  openSystemSettings(): Promise<void>;
  /** Opens a `tel:` or `mailto:` URL. Rejects if no installed app handles it. */
  openUrl(url: string): Promise<void>;
}

/** Renders an inline calendar on iOS, and opens a dialog on mount on Android. */
export interface DatePickerProps {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
