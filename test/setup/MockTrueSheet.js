const { Component } = require('react');

/** Unlike the library's mock, this hides the content of a dismissed sheet and emits events. */
class MockTrueSheet extends Component {
  state = { isPresented: false };

  async present() {
    this.setState({ isPresented: true });
    this.props.onWillPresent?.();
  }

  async dismiss() {
    this.setState({ isPresented: false });
    // The native event follows the dismissal animation, never the same render.
    await Promise.resolve();
    this.props.onDidDismiss?.();
  }

  render() {
    return this.state.isPresented ? this.props.children : null;
  }
}

module.exports = { MockTrueSheet };
