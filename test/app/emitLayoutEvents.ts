import { act, screen } from '@testing-library/react-native';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  persist() {},
};

/** Calls each view's `onLayout` once, including the views that mount because of such a call. */
export async function emitLayoutEvents() {
  const measuredViews = new Set();
  const findUnmeasuredViews = () =>
    screen.UNSAFE_root.findAll(
      view => typeof view.type === 'string' && view.props.onLayout && !measuredViews.has(view),
    );

  for (let views = findUnmeasuredViews(); views.length > 0; views = findUnmeasuredViews()) {
    await act(async () => {
      for (const view of views) {
        measuredViews.add(view);
        view.props.onLayout(LAYOUT_EVENT);
      }
    });
  }
}
