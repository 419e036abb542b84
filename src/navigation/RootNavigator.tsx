import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTheme } from '@/theme/ThemeProvider';
import { actionRoutes } from './routes/actionRoutes';
import { formRoutes } from './routes/formRoutes';
import { mediaRoutes } from './routes/mediaRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { projectRoutes } from './routes/projectRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {projectRoutes}
        {formRoutes}
        {mediaRoutes}
        {actionRoutes}
        {profileRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
