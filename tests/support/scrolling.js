// These tell the scrolling view that is in front what a phone would.
import { screen } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { happen, settle } from './phone';
import { viewport } from './standIns/layout';

export function scrollView() {
  const inFront = (node) => !node || (!node.props['aria-hidden'] && inFront(node.parent));
  return screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast((view) => view.props.onScroll && inFront(view));
}

export async function layOut(height = 2000) {
  const { onContentSizeChange } = scrollView().props;
  await happen(() => onContentSizeChange(viewport.width, height));
  // A list draws its further rows in batches.
  for (let batch = 0; batch < 4; batch++) await settle(60);
}

export const scrollTo = (y) =>
  happen(() =>
    scrollView().props.onScroll({
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y },
        layoutMeasurement: viewport,
        contentSize: { width: viewport.width, height: 2000 },
      },
    }),
  );

/** Where the app last asked a view to scroll to. */
export const lastScrolledTo = () => scrollView().instance.scrollTo.mock.lastCall?.[0].y;

/** How many rows the list in front holds: at first, and after reaching its end twice. */
export async function batchesOfTheList() {
  const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props;
  const sizes = [list().data.length];
  for (let turn = 0; turn < 2; turn++) {
    await happen(list().onEndReached);
    sizes.push(list().data.length);
  }
  return sizes;
}
