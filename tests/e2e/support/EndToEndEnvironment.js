const { TestEnvironment } = require("jest-environment-node");

/** Sets the global `hasTestFailed`, because Jest does not pass a test's result to `afterEach`. */
class EndToEndEnvironment extends TestEnvironment {
  handleTestEvent({ name }) {
    if (name === "test_start" || name === "test_fn_failure") {
      this.global.hasTestFailed = name === "test_fn_failure";
    }
  }
}

module.exports = EndToEndEnvironment;
