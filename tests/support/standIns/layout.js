// Jest lays nothing out. Here each scrolling view has the same height, and whatever is measured
// stands at the top of its content, as tall as its words. Chromium's tests have the real geometry.
import { Dimensions, PixelRatio, ScrollView, View } from 'react-native';

export const viewport = { width: 390, height: 700 };

export const lineHeight = () => 32 * PixelRatio.getFontScale();

export const linesOf = (words) => Math.ceil((words.length * PixelRatio.getFontScale()) / 26);

export function setScreen({ height = 700, fontScale = 1 } = {}) {
  viewport.height = height;
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
}

export function resetLayout() {
  setScreen();
  ScrollView.prototype.componentDidMount = function () {
    this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...viewport } } });
  };
  ScrollView.prototype.getScrollResponder.mockReturnValue({ getInnerViewRef: () => ({}) });
  View.prototype.measureLayout.mockImplementation(function (_content, onMeasured) {
    const { children } = this.props;
    const lines = typeof children === 'string' ? linesOf(children) : 1;
    onMeasured(0, 0, viewport.width, lines * lineHeight());
  });
}
