import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import globals from 'globals'

const SPEC_FILES = ['**/*.spec.{js,jsx}']

const DEVELOPMENT_CODE = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|test|bench|scripts)/',
  message: 'Code that ships must not import dev/, test/, bench/ or scripts/.'
}
const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@rnmapbox/*',
    'react-native-blob-util',
    'react-native-config',
    'react-native-iap',
    'react-native-localize',
    'react-native-share'
  ],
  message: 'Only src/services imports device libraries. Use the injected service.'
}
const CORE_INTERNALS = { regex: '^(\\.\\./)+core/', message: 'Import core through @yamabiko/core.' }
const NODE_MODULES = { group: ['node:*'], message: 'This code runs on Hermes, which has no Node.js modules.' }
const REACT_NATIVE = { regex: '^@?react-(native|navigation)', message: 'This code must also load in plain Node.js.' }
const REACT = { regex: '^@?react', message: 'This code must not depend on React.' }

function forbidDirectories(...directoryNames) {
  return {
    regex: `^\\.{1,2}/(\\.\\./)*(${directoryNames.join('|')})/`,
    message: 'Imports run one way; see docs/architecture.md.'
  }
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: SPEC_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] }
  }
}

function restrictAppImports(files, forbiddenDirectories, patterns = []) {
  const directories = forbidDirectories('server', 'services', ...forbiddenDirectories)
  return restrictImports(files, [DEVICE_LIBRARIES, CORE_INTERNALS, NODE_MODULES, directories, ...patterns])
}

export default [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'vendor/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals['shared-node-browser'], parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error'
    }
  },
  {
    files: ['src/**/*.{js,jsx}', '**/*.jsx'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error'
    }
  },
  {
    files: ['{server,dev,test,bench,scripts}/**/*.{js,jsx}', '**/*.cjs', ...SPEC_FILES],
    languageOptions: { globals: globals.node }
  },
  {
    files: ['dev/preview/**/*.{js,jsx}', 'test/{e2e,screenshots}/**/*.js'],
    languageOptions: { globals: globals.browser }
  },
  { files: ['test/**/*.{js,jsx,cjs}', ...SPEC_FILES], languageOptions: { globals: { ...globals.jest, it: 'off' } } },

  restrictImports(['index.js'], []),
  restrictImports(['core/**/*.js'], [REACT, NODE_MODULES, forbidDirectories('src', 'server')]),
  restrictImports(['server/**/*.js'], [REACT, CORE_INTERNALS, forbidDirectories('src')]),
  restrictAppImports(['src/**/*.{js,jsx}'], []),
  restrictAppImports(['src/store/**/*.js'], ['screens', 'navigation', 'background', 'ui', 'styles'], [REACT_NATIVE]),
  restrictAppImports(['src/ui/**/*.{js,jsx}'], ['screens', 'navigation', 'background', 'store']),
  restrictAppImports(['src/{styles,i18n}/**/*.{js,jsx}'], ['screens', 'navigation', 'background', 'store', 'ui']),
  restrictImports(
    ['src/services/**/*.{js,jsx}'],
    [CORE_INTERNALS, NODE_MODULES, forbidDirectories('server', 'screens', 'navigation', 'background', 'store')]
  ),
  prettier
]
