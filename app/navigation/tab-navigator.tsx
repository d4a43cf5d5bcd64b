import { createBottomTabNavigator, type BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext, useDraftActions } from '@/app/app-context';
import { CalculatorScreen } from '@/app/calculator/calculator-screen';
import { CoursesScreen } from '@/app/courses/courses-screen';
import { BreakdownScreen } from '@/app/results/breakdown-screen';
import { ResultsScreen } from '@/app/results/results-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { Icon, type IconName } from '@/components/icon';
import { useThemeColors } from '@/components/theme';
import { TYPOGRAPHY } from '@/constants/theme';
import type { Mode } from '@/lib/data/schemas/draft';

import type { CalculatorStackParams, TabParams } from './routes';

const TAB_BAR_HEIGHT = 56;

const TABS: Record<keyof TabParams, { title: string; icon: IconName; focusedIcon: IconName }> = {
  single: { title: 'Single', icon: 'golf-outline', focusedIcon: 'golf' },
  mixed: { title: 'Mixed', icon: 'layers-outline', focusedIcon: 'layers' },
  courses: { title: 'Courses', icon: 'map-outline', focusedIcon: 'map' },
  settings: { title: 'Settings', icon: 'options-outline', focusedIcon: 'options' },
};

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<CalculatorStackParams>();

function CalculatorStack({ route }: BottomTabScreenProps<TabParams, Mode>): ReactElement {
  const mode = route.name;
  const { updateDraft } = useDraftActions();
  useFocusEffect(useCallback(() => updateDraft({ mode }), [updateDraft, mode]));

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Calculator" component={CalculatorScreen} initialParams={{ mode }} />
      <Stack.Screen name="Results" getComponent={() => ResultsScreen} />
      <Stack.Screen name="Breakdown" getComponent={() => BreakdownScreen} />
    </Stack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { stores } = useAppContext();
  const [initialMode] = useState(() => stores.calculation.getState().draft.mode);

  return (
    <Tab.Navigator
      initialRouteName={initialMode}
      backBehavior="initialRoute"
      screenOptions={({ route }) => {
        const { title, icon, focusedIcon } = TABS[route.name];
        return {
          title,
          headerShown: false,
          tabBarAccessibilityLabel: title,
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? focusedIcon : icon}
              color={focused ? 'primary' : 'textSubtle'}
              size="large"
            />
          ),
          tabBarInactiveTintColor: colors.textSubtle,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { ...TYPOGRAPHY.tabLabel, fontWeight: 'normal' },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        };
      }}
    >
      <Tab.Screen name="single" component={CalculatorStack} />
      <Tab.Screen name="mixed" component={CalculatorStack} />
      <Tab.Screen name="courses" getComponent={() => CoursesScreen} />
      <Tab.Screen name="settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
