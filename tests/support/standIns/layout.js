// Jest lays nothing out. Here each scrolling view has the same height, and whatever is measured
// stands at the top of its content, as tall as its words. Chromium's tests have the real geometry.
import { Children } from 'react';
import { Dimensions, PixelRatio, ScrollView, View } from 'react-native';

export const viewport = { width: 390, height: 700 };

export const lineHeight = () => 32 * PixelRatio.getFontScale();

export const linesOf = (words) => Math.ceil((words.length * PixelRatio.getFontScale()) / 26);

function spokenIn(children) {
  for (const { props } of Children.toArray(children)) {
    const words = props?.testID === 'spoken' ? props.children : props && spokenIn(props.children);
    if (words !== undefined) return words;
  }
}

/** The content's height, for a scrolling view that holds words to be said. */
function paneHeight({ props }) {
  const words = spokenIn(props.children);
  return words === undefined ? 0 : Math.max(viewport.height, linesOf(words) * lineHeight());
}

export function setScreen({ height = 700, fontScale = 1 } = {}) {
  viewport.height = height;
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
}

export function resetLayout() {
  setScreen();
  ScrollView.prototype.componentDidMount = function () {
    this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...viewport } } });
    if (paneHeight(this)) this.props.onContentSizeChange(viewport.width, paneHeight(this));
  };
  ScrollView.prototype.scrollTo.mockImplementation(function ({ y }) {
    if (!paneHeight(this)) return;
    const contentOffset = { y: Math.min(y, paneHeight(this) - viewport.height) };
    setTimeout(() => this.props.onScroll({ nativeEvent: { contentOffset } }));
  });
  ScrollView.prototype.getScrollResponder.mockReturnValue({ getInnerViewRef: () => ({}) });
  View.prototype.measureLayout.mockImplementation(function (_content, onMeasured) {
    const { children } = this.props;
    const lines = typeof children === 'string' ? linesOf(children) : 1;
    onMeasured(0, 0, viewport.width, lines * lineHeight());
  });
}
