import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useSession } from '../context/SessionContext';
import { useRecordPrefetch } from '../hooks/useRecordPrefetch';
import { useStudentPhotoPrefetch } from '../hooks/useStudentPhotoPrefetch';
import { ContactScreen } from '../screens/contact/ContactScreen';
import { ExamResultScreen } from '../screens/exams/ExamResultScreen';
import { ExamTakingScreen } from '../screens/exams/ExamTakingScreen';
import { ReceiptScreen } from '../screens/fees/ReceiptScreen';
import { LiveUpdates } from '../screens/notifications/LiveUpdates';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { MonthlyReportScreen } from '../screens/report/MonthlyReportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NavigationProviders } from './NavigationProviders';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInNavigator() {
  const { role } = useSession();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useRecordPrefetch();
  useStudentPhotoPrefetch();

  return (
    <NavigationProviders onReady={() => setIsNavigationReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        {role === 'parent' ? (
          <>
            <Stack.Screen name="Receipt" component={ReceiptScreen} />
            <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
            <Stack.Screen name="Contact" component={ContactScreen} />
          </>
        ) : (
          <>
            <Stack.Screen
              name="ExamTaking"
              component={ExamTakingScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="ExamResult" component={ExamResultScreen} />
          </>
        )}
      </Stack.Navigator>
      {/* A push that launched the app navigates as soon as this mounts. */}
      {isNavigationReady && <LiveUpdates />}
    </NavigationProviders>
  );
}
