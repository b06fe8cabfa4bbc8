import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsKeyboardOpen } from './keyboard';
import { Notice } from './Notice';
import { Scroller } from './Scrollers';
import { ThemeScope } from './theme/ThemeScope';
import { Touch } from './Touch';

const ReportTyping = createContext<(hasTyping: boolean) => void>(() => undefined);

/** Makes the sheet around a form ask before it closes over what was typed. */
export function useSheetGuard(hasTyping: boolean): void {
  const report = useContext(ReportTyping);
  useEffect(() => {
    report(hasTyping);
    return () => report(false);
  }, [report, hasTyping]);
}

function SlideUp({ children }: { children: ReactNode }): ReactElement {
  const [rise] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(rise, { toValue: 0, duration: 140, useNativeDriver }).start();
  }, [rise]);
  const style = { flexShrink: 1, transform: [{ translateY: rise }] };
  return <Animated.View style={style}>{children}</Animated.View>;
}

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is rendered. iOS shows one modal at a time, so steps share one Sheet. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [hasTyping, setHasTyping] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => (hasTyping ? setIsAsking(true) : onClose());
  const scrim = { minHeight: top + 24 };
  const homeBar = { paddingBottom: useIsKeyboardOpen() ? 0 : bottom };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <View className="grow" style={scrim}>
            <Touch aria-label="Outside the sheet" className="grow" onPress={close} />
          </View>
          <SlideUp>
            <View className="shrink rounded-t-3xl bg-page" style={homeBar}>
              <View className="flex-row items-center py-2 pl-4 pr-1.5">
                <AppText variant="heading" role="heading" className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={close} />
              </View>
              {isAsking && (
                <View className="px-4 pb-2">
                  <Notice
                    kind="warning"
                    message="Discard what you typed?"
                    actions={[
                      { label: 'Keep editing', onPress: () => setIsAsking(false) },
                      { label: 'Discard', onPress: onClose },
                    ]}
                  />
                </View>
              )}
              <Scroller hugs>
                <ReportTyping value={setHasTyping}>{children}</ReportTyping>
              </Scroller>
            </View>
          </SlideUp>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
