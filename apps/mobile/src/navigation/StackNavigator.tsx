import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Routes } from '../routes/routes.ts';
import { useServices } from '../services/services-context.ts';
import { useColors } from '../ui/theme.ts';
import { getLinkingOptions } from './linking.ts';
import type { Audience } from './screen-definition.ts';
import { SCREENS } from './screens.ts';

const Stack = createNativeStackNavigator<Routes>();

interface StackNavigatorProps {
  audience: Audience;
  /** Components without a view that need to navigate. */
  children?: ReactNode;
}

export function StackNavigator({ audience, children }: StackNavigatorProps): ReactNode {
  const colors = useColors();
  const { apiUrl } = useServices();
  const linking = useMemo(() => getLinkingOptions(audience, apiUrl), [audience, apiUrl]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );
  const animations = useReducedMotion()
    ? ({ push: 'fade', sheet: 'fade' } as const)
    : ({ push: 'default', sheet: 'slide_from_bottom' } as const);
  const screens = Object.entries(SCREENS).filter(([, screen]) => screen.audience.includes(audience));

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {screens.map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen.component as ComponentType}
            options={{ animation: screen.isSheet ? animations.sheet : animations.push }}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
