import { createContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type FlatListProps,
  type ScrollViewProps,
  type TextInput,
} from 'react-native';

/** Where a field tells the scroller around it that it has the focus. */
export const FocusedField = createContext<RefObject<TextInput | null> | null>(null);

// Leaves room for the field's error line.
const CLEARANCE = 32;

interface RevealingProps {
  className: string;
  scrollTo: (y: number) => void;
  children: (scrollProps: ScrollViewProps) => ReactNode;
}

/** The keyboard shrinks the scroller; this then brings the focused field back into view. */
function Revealing({ className, scrollTo, children }: RevealingProps): ReactElement {
  const frame = useRef<View>(null);
  const field = useRef<TextInput>(null);
  const offset = useRef(0);
  const reveal = (): void =>
    field.current?.measureInWindow((_x, fieldTop, _width, fieldHeight) =>
      frame.current?.measureInWindow((_left, top, _frameWidth, height) => {
        const hidden = fieldTop + fieldHeight + CLEARANCE - (top + height);
        if (hidden > 0) {
          scrollTo(offset.current + hidden);
        }
      }),
    );
  return (
    <View ref={frame} className={className} onLayout={reveal}>
      <FocusedField value={field}>
        {children({
          keyboardShouldPersistTaps: 'handled',
          scrollEventThrottle: 50,
          onScroll: event => (offset.current = event.nativeEvent.contentOffset.y),
        })}
      </FocusedField>
    </View>
  );
}

/** `hugs` makes it as tall as its content allows, as in a sheet. */
export function Scroller({
  children,
  hugs,
}: {
  children: ReactNode;
  hugs?: boolean;
}): ReactElement {
  const view = useRef<ScrollView>(null);
  return (
    <Revealing className={hugs ? 'shrink' : 'flex-1'} scrollTo={y => view.current?.scrollTo({ y })}>
      {scrollProps => (
        <ScrollView ref={view} {...scrollProps}>
          <View className="gap-5 px-4 pb-4 pt-2">{children}</View>
        </ScrollView>
      )}
    </Revealing>
  );
}

const FILL_HEIGHT = { flexGrow: 1 };

export function List<Row>(props: FlatListProps<Row>): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  return (
    <Revealing className="flex-1" scrollTo={offset => list.current?.scrollToOffset({ offset })}>
      {scrollProps => (
        <FlatList
          ref={list}
          contentContainerStyle={FILL_HEIGHT}
          // Android's default would take the focus from a field that the keyboard pushes out.
          removeClippedSubviews={false}
          {...scrollProps}
          {...props}
        />
      )}
    </Revealing>
  );
}
