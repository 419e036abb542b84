import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useAdapters } from '@/hooks/useAdapters';
import { useMarkRead } from '@/hooks/useNotifications';
import { useTheme } from '@/theme/ThemeProvider';
import { buildAlertNavigation } from './alertLinks';
import { buildLinkingOptions } from './linking';
import { actionRoutes } from './routes/actionRoutes';
import { formRoutes } from './routes/formRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { projectRoutes } from './routes/projectRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

export function RootNavigator(): ReactNode {
  const { isDark, colors } = useTheme();
  const { device, notifier } = useAdapters();
  const { mutate: markRead } = useMarkRead();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  // Subscribing reports the link or press that launched the app, so both wait until the navigator can open it.
  const linking = useMemo(
    () => buildLinkingOptions(isReady ? device.subscribeToLinks : undefined),
    [isReady, device],
  );
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return notifier.subscribeToPresses((link, alertId) => {
      navigationRef.dispatch(buildAlertNavigation(link));
      markRead(alertId);
    });
  }, [isReady, notifier, navigationRef, markRead]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {projectRoutes}
        {formRoutes}
        {actionRoutes}
        {profileRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
