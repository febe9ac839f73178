import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { themesByColorScheme } from './themes';

/** `appearance` is 'system', 'light' or 'dark'. */
export function AppThemeProvider({ appearance = 'system', children }) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themesByColorScheme[appearance === 'system' ? systemColorScheme : appearance];
  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
