// A phone makes no view for a View that only lays out its children, whatever it says to a screen
// reader: its role, label and escape handler are then lost.
jest.mock('react-native/Libraries/Components/View/View', () => {
  const { createElement } = require('react');
  const { default: View } = jest.requireActual('@react-native/jest-preset/jest/mocks/View');
  const { default: flattenStyle } = require('react-native/Libraries/StyleSheet/flattenStyle');
  const DRAWN = /^(backgroundColor|border\w*Width|boxShadow|opacity|overflow|transform|zIndex)$/;

  function isMade(props) {
    if (props.accessible || props.collapsable === false) return true;
    if (props.testID || props.id || props['aria-hidden'] || props.onResponderGrant) return true;
    return Object.keys(flattenStyle(props.style) ?? {}).some((name) => DRAWN.test(name));
  }

  View.prototype.render = function () {
    const { role, 'aria-label': label, onAccessibilityEscape, ...flattened } = this.props;
    return createElement('View', isMade(this.props) ? this.props : flattened);
  };
  return { __esModule: true, default: View };
});
