const DefaultSequencer = require("@jest/test-sequencer").default;

const isScreenTest = (test) => test.path.endsWith(".tsx");

/**
 * Runs the screen tests first. A screen test can take its worker over `workerIdleMemoryLimit`, and Jest
 * reports a worker that restarts after the last test as one that failed to exit.
 */
module.exports = class ScreensFirstSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [...sortedTests.filter(isScreenTest), ...sortedTests.filter((test) => !isScreenTest(test))];
  }
};
