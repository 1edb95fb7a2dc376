import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { useScreenNameSetter } from '../features/diagnostics';
import { SheetProvider } from '../shared/components';
import type { FeatureScreens, RouteName, RouteParams } from '../shared/navigation/routes';
import { useTheme } from '../shared/theme';

const Stack = createNativeStackNavigator<RouteParams>();

export interface GuardProps {
  routeName: RouteName;
  children: ReactElement;
}

interface Props {
  screens: FeatureScreens;
  initialRouteNames: RouteName[];
  /** Wraps each screen. */
  Guard?: ComponentType<GuardProps>;
  /** Rendered beside the screens, with access to navigation and sheets. */
  children?: ReactNode;
}

/** One native stack. Its screens draw their own headers. */
export function ScreenStack({ screens, initialRouteNames, Guard, children }: Props): ReactElement {
  const { isDark, colors } = useTheme();
  const setScreenName = useScreenNameSetter();
  const screenEntries = Object.entries(screens) as [RouteName, ComponentType][];
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      initialState={{ routes: initialRouteNames.map(name => ({ name })) }}
    >
      <SheetProvider>
        <Stack.Navigator
          screenListeners={({ route }) => ({ focus: () => setScreenName(route.name) })}
          screenOptions={{
            headerShown: false,
            freezeOnBlur: true,
            // From iOS 26 the back swipe covers the whole screen, where it competes with pan gestures.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: colors.background },
          }}
          screenLayout={
            Guard && (layout => <Guard routeName={layout.route.name}>{layout.children}</Guard>)
          }
        >
          {screenEntries.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {children}
      </SheetProvider>
    </NavigationContainer>
  );
}
