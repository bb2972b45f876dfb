import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { EditorScreen } from '../editor/EditorScreen';
import { AboutScreen } from '../settings/about/AboutScreen';
import { LicenseScreen } from '../settings/about/LicenseScreen';
import { CalibrationScreen } from '../settings/calibration/CalibrationScreen';
import { createNavigationTheme } from '../theme/createNavigationTheme';
import { useTheme } from '../theme/useTheme';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* The iOS back swipe would compete with the grid and the sliders, and could end a take. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="Calibration"
          component={CalibrationScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
