import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { channels, type Palette, palettes, type Scheme } from '@/constants/palette';

const SchemeContext = createContext<Scheme>('light');

/** Whether the app is showing light or dark, after the keeper's preference. */
export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** Colours as values, for what classes cannot reach: SVG, charts and native controls. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}

function colourVariables(palette: Palette): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex).join(' ')]),
    ),
  );
}

const variables = { light: colourVariables(palettes.light), dark: colourVariables(palettes.dark) };

interface ThemeScopeProps {
  children: ReactNode;
}

/** Gives colour classes their values. A Modal needs its own: browsers draw it outside the root. */
export function ThemeScope({ children }: ThemeScopeProps): ReactElement {
  const scheme = useScheme();
  return (
    <View className="flex-1" style={variables[scheme]}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  preference: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // The phone's own keyboard and pickers follow the preference too.
  useEffect(() => colorScheme.set(preference), [preference]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>
        <View className="flex-1 bg-background">{children}</View>
      </ThemeScope>
    </SchemeContext>
  );
}
