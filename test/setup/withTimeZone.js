/** Exposes setProcessTimeZone, because process.env inside a test is a copy that Date ignores. */
function withTimeZone(Environment) {
  return class extends Environment {
    async setup() {
      await super.setup();
      this.global.setProcessTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }
  };
}

module.exports = { withTimeZone };
