import type { AppShell, Crypto, Haptics } from '../../src/platform/device';

export function createBrowserAppShell(): AppShell {
  return {
    subscribeToLifecycle(listener) {
      const reportState = (): void => listener(document.hidden ? 'background' : 'foreground');
      document.addEventListener('visibilitychange', reportState);
      return () => document.removeEventListener('visibilitychange', reportState);
    },
    hideSplashScreen() {
      document.documentElement.dataset.splashScreen = 'hidden';
    },
    setColorScheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
    openUrl: async (url) => window.alert(`On a phone, this opens ${url}`),
  };
}

export function createBrowserCrypto(): Crypto {
  return {
    createUuid: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    async computeSha256(text) {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
      return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}

export function createSilentHaptics(): Haptics {
  return {
    playSuccess: () => undefined,
    playError: () => undefined,
    playSelection: () => undefined,
  };
}
