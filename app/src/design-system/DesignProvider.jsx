import { useFonts } from 'expo-font';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BeneathOverlays } from './components/Overlay';
import { ToastHost } from './components/Toast';
import { darkTheme, DesignContext, lightTheme } from './theme';
import { fontFiles } from './tokens/typography';

/** Sheets render here, so any context that their content needs must wrap this provider. */
export function DesignProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [fontsLoaded, fontError] = useFonts(fontFiles);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider>
        <DesignContext.Provider value={theme}>
          <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
          <PaperProvider theme={theme.paper}>
            <BeneathOverlays>{fontsLoaded || fontError ? children : null}</BeneathOverlays>
          </PaperProvider>
          <ToastHost />
        </DesignContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
