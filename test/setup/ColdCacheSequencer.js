const { default: DefaultSequencer } = require('@jest/test-sequencer');

function getProjectName(test) {
  return test.context.config.displayName.name;
}

/**
 * Starts one screen test per phone preset, then the Node tests, then the rest. With an empty cache,
 * workers that import the app at the same time would each compile all of it.
 */
module.exports = class ColdCacheSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstScreenTests = ['iOS', 'Android'].flatMap(
      (projectName) =>
        sortedTests.find(
          (test) => getProjectName(test) === projectName && test.path.endsWith('.screen.test.tsx'),
        ) ?? [],
    );
    const nodeTests = sortedTests.filter((test) => getProjectName(test) === 'Node');
    return [...new Set([...firstScreenTests, ...nodeTests, ...sortedTests])];
  }
};
