const { useImperativeHandle, useState } = require('react');

/** Unlike the library's mock, this hides the content of a dismissed sheet and emits onDidDismiss. */
function MockTrueSheet({ ref, children, onDidDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: async () => setIsPresented(true),
    dismiss: async () => {
      setIsPresented(false);
      onDidDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

module.exports = { MockTrueSheet };
