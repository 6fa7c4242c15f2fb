const { defineConfig, globalIgnores } = require('eslint/config');
const importPlugin = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const typescriptEslint = require('typescript-eslint');

const routesPath = 'navigation/routes.ts';
const dataLayers = ['services', 'storage', 'formats', 'domain', 'platform'];

/** What each directory of `src/` may import, besides itself. */
const layerDependencies = {
  domain: [],
  ui: [],
  platform: ['domain'],
  storage: ['domain', 'platform'],
  formats: ['domain', 'platform'],
  services: ['storage', 'formats', 'domain', 'platform'],
  hooks: [...dataLayers, 'ui', routesPath],
  components: ['hooks', ...dataLayers, 'ui', routesPath],
  screens: ['components', 'hooks', ...dataLayers, 'ui', routesPath],
};

const importZones = [
  ...Object.entries(layerDependencies).map(([layer, dependencies]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...dependencies],
    message: `src/${layer} may import only: ${[layer, ...dependencies].join(', ')}.`,
  })),
  {
    target: ['src/*.*', 'src/!(platform)/**', 'src/platform/*.*', 'dev/**', 'benchmark/**'],
    from: 'src/platform/phone',
    message: 'Only index.ts imports the phone adapters. Use the Platform interfaces.',
  },
  {
    target: ['src', 'index.ts'],
    from: ['dev', 'test', 'benchmark', 'scripts'],
    message: 'The app must not import development code.',
  },
];

const nativeServiceImports = {
  regex: [
    '^expo(/|$)',
    '^expo-(?!(image|font|status-bar)(/|$))',
    '^react-native-(share|view-shot|zip-archive)',
    '^@react-native-community/datetimepicker',
  ].join('|'),
  allowTypeImports: true,
  message: 'Native service modules belong in src/platform/phone.',
};

const tinybaseImports = { regex: '^tinybase', message: 'TinyBase belongs in src/storage.' };

const lucideBarrelImports = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'The barrel adds 2.7 MB. Import from lucide-react-native/icons/<name>.',
};

const nonPhoneImports = {
  regex: '^(node:|react-dom|react-native-web)',
  message: 'This module does not exist on a phone.',
};

function restrictImports(...patterns) {
  const alert = { name: 'react-native', importNames: ['Alert'], message: 'Use a src/ui dialog.' };
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [alert], patterns: [lucideBarrelImports, nonPhoneImports, ...patterns] },
    ],
  };
}

const hermesMessage = 'Hermes does not implement this.';

const restrictedGlobals = [
  {
    names: 'fetch XMLHttpRequest WebSocket EventSource',
    message: 'The app never uses the network.',
  },
  {
    names:
      'window document navigator location history localStorage sessionStorage indexedDB alert ' +
      'confirm prompt DOMParser HTMLElement Worker crypto Buffer',
    message: 'This browser or Node global does not exist on a phone.',
  },
  { names: 'WebAssembly SharedArrayBuffer Atomics Temporal Iterator', message: hermesMessage },
].flatMap(({ names, message }) => names.split(' ').map((name) => ({ name, message })));

const missingHermesMembers = [
  'toSorted',
  'toBase64',
  'toHex',
  'setFromBase64',
  'Array.fromAsync',
  'Map.groupBy',
  'Object.groupBy',
  'Uint8Array.fromBase64',
  'Uint8Array.fromHex',
].map((name) => {
  const [property, object] = name.split('.').reverse();
  return { ...(object && { object }), property, message: hermesMessage };
});

const hermesIntlMembers = {
  object: 'Intl',
  allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  message: hermesMessage,
};

const unicodeSetsRegex = { selector: 'Literal[regex.flags=/v/]', message: hermesMessage };

const emptyCatch = {
  selector: 'CatchClause > BlockStatement[body.length=0]',
  message: 'Handle or rethrow the error.',
};

const disabledTests = [
  'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(only|skip|todo|fixme)$/]',
  'MemberExpression[object.property.name=/^(describe|concurrent)$/][property.name=/^(only|skip|fixme)$/]',
  'CallExpression[callee.name=/^(fit|fdescribe|xit|xtest|xdescribe)$/]',
].map((selector) => ({ selector, message: 'Do not commit focused or skipped tests.' }));

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'screenshots/', 'test-results/']),
  {
    files: ['**/*.{js,cjs,mjs,ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: { 'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-debugger': 'error',
      'no-restricted-syntax': ['error', emptyCatch, ...disabledTests],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    rules: {
      'no-restricted-globals': ['error', { globals: restrictedGlobals, checkGlobalObject: true }],
      'no-restricted-properties': ['error', ...missingHermesMembers, hermesIntlMembers],
      'no-restricted-syntax': ['error', emptyCatch, unicodeSetsRegex],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: restrictImports(nativeServiceImports, tinybaseImports),
  },
  { files: ['src/storage/**/*.ts'], rules: restrictImports(nativeServiceImports) },
  { files: ['src/platform/phone/**/*.{ts,tsx}'], rules: restrictImports(tinybaseImports) },
]);
