import { useSessionState } from '../context/SessionContext';
import { StudentsProvider } from '../context/StudentsProvider';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';
import { LoginScreen } from '../screens/login/LoginScreen';
import { StudentsLoadingScreen } from '../screens/startup/StudentsLoadingScreen';
import { UnreadableSessionScreen } from '../screens/startup/UnreadableSessionScreen';
import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator() {
  const state = useSessionState();
  useHideSplashScreen();

  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return <UnreadableSessionScreen />;
    case 'signedOut':
      return <LoginScreen notice={state.notice} />;
    case 'signedIn':
      return (
        <StudentsProvider fallback={<StudentsLoadingScreen />}>
          <SignedInNavigator />
        </StudentsProvider>
      );
  }
}
