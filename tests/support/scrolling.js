// Jest lays nothing out. These tell the scrolling view that is in front what a phone would.
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { happen, settle } from './phone';

const VIEWPORT = { width: 390, height: 700 };

function scrollView() {
  const inFront = (node) => !node || (!node.props['aria-hidden'] && inFront(node.parent));
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast((view) => view.props.onScroll && inFront(view));
}

export async function layOut(height = 2000) {
  const { onLayout, onContentSizeChange } = scrollView().props;
  await happen(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...VIEWPORT } } }));
  await happen(() => onContentSizeChange(VIEWPORT.width, height));
  // A list draws its further rows in batches.
  for (let batch = 0; batch < 4; batch++) await settle(60);
}

export const scrollTo = (y) =>
  happen(() =>
    scrollView().props.onScroll({
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y },
        layoutMeasurement: VIEWPORT,
        contentSize: { width: VIEWPORT.width, height: 2000 },
      },
    }),
  );

/** Where the app last asked a view to scroll to. */
export const lastScrolledTo = () => scrollView().instance.scrollTo.mock.lastCall?.[0].y;
