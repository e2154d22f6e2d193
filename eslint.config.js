import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'app/jest/**'];
const REACT_FILES = ['app/**/*.{js,jsx}', 'dev/index.js', 'dev/browser/**/*.{js,jsx}'];

/** Forbids the shipped code of `workspace` to import `forbiddenWorkspaces`, by package name or by relative path. */
function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
    const workspacePattern = {
        regex: `^(@crewdue/|(\\.\\./)+)(${forbiddenWorkspaces.join('|')})(/|$)`,
        message: `${workspace} must not import ${forbiddenWorkspaces.join(', ')}.`,
    };
    return {
        files: [`${workspace}/**/*.{js,jsx}`],
        ignores: TEST_FILES,
        rules: { 'no-restricted-imports': ['error', { patterns: [workspacePattern, ...extraPatterns] }] },
    };
}

export default [
    { ignores: ['**/dist/', '**/.expo/', '**/test-results/', 'app/android/', 'app/ios/'] },
    {
        files: ['**/*.{js,jsx,cjs}'],
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            ...js.configs.recommended.rules,
            curly: 'error',
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-shadow': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'no-var': 'error',
            'object-shorthand': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['*.js', '{server,dev,test,bench}/**/*.js', 'app/*.config.js', '**/*.cjs', ...TEST_FILES],
        languageOptions: { globals: globals.node },
    },
    { files: ['{app,domain}/**/*.{js,jsx}'], languageOptions: { globals: globals['shared-node-browser'] } },
    {
        files: ['app/**/*.test.{js,jsx}', 'app/jest/**', 'test/support/jestFixtures.js'],
        languageOptions: { globals: globals.jest },
    },
    {
        files: ['dev/index.js', '{dev/browser,test/browser,bench/app}/**/*.{js,jsx}'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: REACT_FILES,
        plugins: { react, 'react-hooks': reactHooks },
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        settings: { react: { version: 'detect' } },
        rules: {
            ...react.configs.flat.recommended.rules,
            ...react.configs.flat['jsx-runtime'].rules,
            ...reactHooks.configs.flat.recommended.rules,
            'react-hooks/exhaustive-deps': 'error',
            'react/prop-types': 'off',
        },
    },
    restrictImports(
        'domain',
        ['app', 'server', 'dev', 'test', 'bench'],
        [{ regex: '^node:', message: 'domain performs no I/O.' }],
    ),
    restrictImports(
        'app',
        ['server', 'dev', 'test', 'bench'],
        [
            {
                regex: '^react$',
                importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
                message: 'FlashList throws after an interrupted render. Use useNextFrameValue.',
            },
        ],
    ),
    restrictImports('server', ['app', 'dev', 'test', 'bench']),
];
