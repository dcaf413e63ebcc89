import { Platform } from 'react-native';

import { createScroller } from '@/presentation/components/scroll/scroller';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A view whose content is 1,000 points longer by the next frame. */
function growingView() {
  const scroller = createScroller({ get() {}, set() {} }, 0);
  const view = {
    offset: 0,
    // Android runs a view's commands before it mounts the changes of the same frame.
    end: Platform.OS === 'android' ? 200 : 1200,
    scrollTo: jest.fn(({ y }) => {
      view.offset = Math.min(y, view.end);
      const contentOffset = { y: view.offset };
      setTimeout(() => scroller.props.onScroll({ nativeEvent: { contentOffset } }), 16);
    }),
  };
  setTimeout(() => (view.end = 1200), 16);
  scroller.props.ref(view);
  return { scroller, view };
}

test('a scroll into content that has only just grown arrives', () => {
  const { scroller, view } = growingView();
  scroller.scrollTo(900);
  jest.runAllTimers();
  expect(view.offset).toBe(900);
});

test('a scroll that has arrived is not asked for again', () => {
  const { scroller, view } = growingView();
  scroller.scrollTo(100);
  jest.runAllTimers();
  expect(view.scrollTo).toHaveBeenCalledTimes(1);
});

test('a finger that has begun to drag is not pulled back', () => {
  const { scroller, view } = growingView();
  scroller.scrollTo(900);
  scroller.props.onScrollBeginDrag();
  jest.runAllTimers();
  expect(view.scrollTo).toHaveBeenCalledTimes(1);
});
