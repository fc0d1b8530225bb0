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
    files: ['{domain,backend,mobile,dev,bench,scripts}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['backend/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [standIns, appCode] }] },
  },
  {
    files: ['mobile/**', 'domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: wholeLibraries, patterns: [standIns, serverCode, appCode] },
      ],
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
      ],
    },
  },
  {
    files: ['mobile/*.config.js', 'test/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
