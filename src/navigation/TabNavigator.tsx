import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Role } from '../api/types';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { StudentCardScreen } from '../screens/card/StudentCardScreen';
import { ExamsListScreen } from '../screens/exams/ExamsListScreen';
import { FeesScreen } from '../screens/fees/FeesScreen';
import { GradesScreen } from '../screens/grades/GradesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MonthlyReportScreen } from '../screens/report/MonthlyReportScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

interface TabDefinition {
  component: ComponentType;
  icon: IconName;
  focusedIcon: IconName;
}

const TABS: Record<TabName, TabDefinition> = {
  Home: { component: HomeScreen, icon: 'home-outline', focusedIcon: 'home' },
  Attendance: {
    component: AttendanceScreen,
    icon: 'checkmark-circle-outline',
    focusedIcon: 'checkmark-circle',
  },
  Grades: { component: GradesScreen, icon: 'ribbon-outline', focusedIcon: 'ribbon' },
  Fees: { component: FeesScreen, icon: 'wallet-outline', focusedIcon: 'wallet' },
  Schedule: { component: ScheduleScreen, icon: 'calendar-outline', focusedIcon: 'calendar' },
  Exams: {
    component: ExamsListScreen,
    icon: 'document-text-outline',
    focusedIcon: 'document-text',
  },
  Card: { component: StudentCardScreen, icon: 'qr-code-outline', focusedIcon: 'qr-code' },
  Report: {
    component: MonthlyReportScreen,
    icon: 'stats-chart-outline',
    focusedIcon: 'stats-chart',
  },
};

const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  parent: ['Home', 'Attendance', 'Grades', 'Fees', 'Schedule'],
  student: ['Home', 'Exams', 'Card', 'Report', 'Schedule'],
};

// The standard 49 points clip the descenders of Arabic labels.
const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { role } = useSession();
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => haptics.playSelection() }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TAB_NAMES_BY_ROLE[role].map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={{
            title: t(`home.tabs.${name}`),
            tabBarAccessibilityLabel: t(`home.tabs.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? TABS[name].focusedIcon : TABS[name].icon}
                size={24}
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
            // As in a system tab bar, large text shows in the large content viewer instead.
            tabBarLabel: ({ focused, children }) => (
              <AppText
                variant="label"
                color={focused ? 'primary' : 'textSecondary'}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}
              >
                {children}
              </AppText>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11 },
});
