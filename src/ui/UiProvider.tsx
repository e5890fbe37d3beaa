import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createFormat, DEFAULT_TIME_ZONE } from '../i18n/format';
import type { DatePicker } from '../services/datePicker';
import { DatePickerContext } from './DateField';
import { DialogsProvider } from './dialogs';
import { ScreenBannerContext } from './Screen';
import { ColorSchemeProvider } from './theme';
import { ToastHost } from './toast';
import { darkColors, lightColors } from './tokens';
import { FormatContext } from './useFormat';

const lightNavigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};
const darkNavigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } };

type UiProviderProps = { timeZone?: string; datePicker: DatePicker; banner?: ReactNode; children: ReactNode };

export function UiProvider({ timeZone = DEFAULT_TIME_ZONE, datePicker, banner, children }: UiProviderProps) {
  const { i18n } = useTranslation();
  const language = i18n.language === 'en' ? 'en' : 'el';
  const format = useMemo(() => createFormat(language, timeZone), [language, timeZone]);
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={isDark ? darkNavigationTheme : lightNavigationTheme}>
          <ColorSchemeProvider>
            <FormatContext value={format}>
              <DatePickerContext value={datePicker}>
                <ScreenBannerContext value={banner}>
                  <StatusBar style="light" />
                  <DialogsProvider>{children}</DialogsProvider>
                  <ToastHost />
                </ScreenBannerContext>
              </DatePickerContext>
            </FormatContext>
          </ColorSchemeProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
