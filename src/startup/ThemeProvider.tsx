import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';

import { usePreference } from '../store/hooks';
import { AppThemeContext, createAppTheme } from '../theme/appTheme';
import { createPaperTheme } from '../theme/paperTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const themeMode = usePreference('themeMode');
  const accentColor = usePreference('accentColor');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = useMemo(() => createAppTheme(scheme, accentColor), [accentColor, scheme]);
  // Importing MD3LightTheme or MD3DarkTheme instead would bundle all of Paper.
  const defaultPaperTheme = usePaperTheme();
  const paperTheme = useMemo(
    () => createPaperTheme(defaultPaperTheme, theme),
    [defaultPaperTheme, theme],
  );
  const { tw, colors } = theme;

  // The native root view shows during keyboard and screen transitions.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <AppThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={tw`flex-1 bg-background`}>{children}</View>
      </PaperThemeProvider>
    </AppThemeContext>
  );
}
