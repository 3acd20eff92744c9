const { Component } = require('react');

/** Unlike the library's mock, this hides the content of a dismissed sheet and emits onDidDismiss. */
class MockTrueSheet extends Component {
  state = { isPresented: false };

  async present() {
    this.setState({ isPresented: true });
  }

  async dismiss() {
    this.setState({ isPresented: false });
    this.props.onDidDismiss?.();
  }

  render() {
    return this.state.isPresented ? this.props.children : null;
  }
}

module.exports = { MockTrueSheet };
