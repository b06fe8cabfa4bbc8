import { startTransition, useEffect, useMemo, useState, type ReactElement } from 'react';
import type { FlatListProps } from 'react-native';
import { whenQuiet } from './quiet';
import { List } from './Scrollers';

const FIRST_ROWS = 5;
const ROWS_PER_STEP = 2;
/** More than a room's catalog. Rows past these are drawn as they are scrolled near. */
const KEPT_ROWS = 64;

// FlatList's types leave out this prop, without which each step would render every row again.
const MEMOIZED_ROWS = { strictMode: true };

/**
 * For rows that are slow to draw. FlatList's own batches cannot be interrupted, so a tap would wait
 * behind them. These are transitions, which give way.
 */
export function GradualList<Row>({
  data,
  ListFooterComponent,
  ...props
}: FlatListProps<Row> & { data: Row[] }): ReactElement {
  const [drawn, setDrawn] = useState(FIRST_ROWS);
  const isFilling = drawn < Math.min(data.length, KEPT_ROWS);
  useEffect(() => {
    if (isFilling) {
      return whenQuiet(() => startTransition(() => setDrawn(drawn + ROWS_PER_STEP)));
    }
  }, [drawn, isFilling]);
  const rows = useMemo(() => (isFilling ? data.slice(0, drawn) : data), [data, drawn, isFilling]);
  return (
    <List
      testID="Gradual list"
      data={rows}
      initialNumToRender={drawn}
      maxToRenderPerBatch={4}
      windowSize={5}
      // Arriving rows would push it from under the thumb.
      ListFooterComponent={isFilling ? null : ListFooterComponent}
      {...MEMOIZED_ROWS}
      {...props}
    />
  );
}
