// The React Compiler enlarges what it memoizes, so it gets only the code that renders again
// on each navigation: the shared parts, the tabs and History.
const REACT_COMPILER_PATTERNS = [
  /\/src\/(components|navigation)\//,
  /\/src\/features\/(connect|history|home|plans|unreadItems)\//,
  /(Tab|BalanceScreen|QuickLog)\.jsx$/,
];

function shouldMemoizeFile(filename) {
  return REACT_COMPILER_PATTERNS.some((pattern) => pattern.test(filename.replaceAll('\\', '/')));
}

// Expo's `experiments.reactCompiler` would also override the import setting in metro.config.js.
const reactCompiler = ['babel-plugin-react-compiler', { sources: shouldMemoizeFile }];

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    development: { plugins: [reactCompiler] },
    production: { plugins: [reactCompiler, 'react-native-paper/babel'] },
  },
};
