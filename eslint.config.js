import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const standIns = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'Nothing that ships imports dev/, test/ or bench/.',
};
const serverCode = { regex: '(^|/)backend(/|$)', message: 'Share it through domain/.' };
const appCode = { regex: '(^|/)mobile(/|$)', message: 'Share it through domain/.' };
const wholeLibraries = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the index brings the whole library into the bundle.',
}));

const wholeZod = {
  name: 'zod',
  allowTypeImports: true,
  message: 'Import domain/zod.ts: the library would come whole into the bundle.',
};

const flashList = {
  name: '@shopify/flash-list',
  allowTypeImports: true,
  message: 'This would join every first visit. Use LongList.',
};

/** From the top down. Each imports only from those after it. */
const LAYERS = {
  backend: ['jobs', 'routes', 'middleware', 'services', 'queries', 'formats', 'platform'],
  mobile: ['app', 'components', 'hooks', 'documents', 'services', 'stores', 'lib', 'constants'],
};
const FORBIDDEN = {
  backend: { patterns: [standIns, appCode] },
  mobile: { paths: [...wholeLibraries, wholeZod, flashList], patterns: [standIns, serverCode, appCode] },
};

const layering = Object.entries(LAYERS).flatMap(([workspace, layers]) =>
  layers.slice(1).map((layer, index) => {
    const above = {
      regex: `^(@/|(\\.\\./)+)(${layers.slice(0, index + 1).join('|')})(/|$)`,
      message: 'No import runs back up the layers.',
    };
    const { patterns, ...others } = FORBIDDEN[workspace];
    return {
      files: [`${workspace}/${layer}/**`],
      rules: { 'no-restricted-imports': ['error', { ...others, patterns: [...patterns, above] }] },
    };
  }),
);

const screensOnDemand = {
  regex: '^@/components/(?!shell/|auth/|onboarding/|churches/JoinScreen|home/HomeScreen)',
  message: 'This would join every first visit. Use learnerScreen or leaderScreen.',
};

const notInHermes = 'Hermes, the engine on phones, lacks this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.dev', '.cache', 'screens', 'test-results', 'mobile/{ios,android}']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{locales,domain,backend,mobile,dev,bench,scripts}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['backend/**'],
    rules: { 'no-restricted-imports': ['error', FORBIDDEN.backend] },
  },
  {
    files: ['mobile/**', 'domain/**', 'locales/**'],
    rules: {
      'no-restricted-imports': ['error', FORBIDDEN.mobile],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: notInHermes })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: notInHermes })),
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: notInHermes,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: `Iterator helpers: ${notInHermes}`,
        },
        {
          selector: 'CallExpression[callee.name="t"]:not(:function *)',
          message: 'This would keep the language that the app started in.',
        },
      ],
    },
  },
  layering,
  { files: ['domain/zod.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['mobile/app/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { ...FORBIDDEN.mobile, patterns: [...FORBIDDEN.mobile.patterns, screensOnDemand] },
      ],
    },
  },
  {
    files: ['mobile/*.{config,transformer}.{js,ts}', 'test/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
