import type { ReactNode } from 'react';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { useAuthState } from '@/hooks/useAuth';
import { FinalUploadScreen } from '@/screens/auth/FinalUploadScreen';
import { LaunchScreen } from '@/screens/auth/LaunchScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { RootNavigator } from './RootNavigator';
import { SessionProvider } from './SessionProvider';

export function AuthSwitch(): ReactNode {
  const { authState, retryStart } = useAuthState();
  switch (authState.status) {
    case 'starting':
      return <LaunchScreen />;
    case 'start_failed':
      return (
        <Screen header={null}>
          <ErrorState onRetry={retryStart} />
        </Screen>
      );
    case 'signed_out':
      return <SignInScreen signOutReason={authState.reason} />;
    case 'signed_in':
      return (
        <SessionProvider session={authState.session}>
          <RootNavigator />
        </SessionProvider>
      );
    case 'final_upload':
      return (
        <SessionProvider key="final_upload" session={authState.session}>
          <FinalUploadScreen reason={authState.reason} />
        </SessionProvider>
      );
  }
}
