import { useReducer, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './global.css';
import { Launched } from './src/app/Launched';
import { Navigation } from './src/app/Navigation';
import { wireServices } from './src/app/wireServices';
import { useDisplay } from './src/components/theme/display';
import { ThemeScope } from './src/components/theme/ThemeScope';
import { Relaunch } from './src/features/settings';
import { ServicesContext } from './src/infrastructure/services';

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useDisplay().scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}

export default function App(): ReactElement {
  const [services] = useState(wireServices);
  const [launches, relaunch] = useReducer((count: number) => count + 1, 0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeScope>
          <ThemedStatusBar />
          <ServicesContext value={services}>
            <Relaunch value={relaunch}>
              <Launched key={launches}>
                <Navigation />
              </Launched>
            </Relaunch>
          </ServicesContext>
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
