const path = require('node:path');

module.exports = (name, options) => {
  // There is no XMLHttpRequest here, so axios reaches the test server as it does in Node.
  if (name === 'axios')
    return path.join(path.dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs');
  // Reanimated's worklets have no native side here, and run as plain JavaScript.
  const isWorklets =
    options.basedir.includes('react-native-worklets') || name.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !isWorklets || !extension.includes('native'));
  return require('react-native/jest/resolver')(name, { ...options, extensions });
};
