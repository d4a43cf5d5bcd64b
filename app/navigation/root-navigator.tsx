import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CourseEditorScreen } from '@/app/course-editor/course-editor-screen';
import { BuiltinCoursesScreen } from '@/app/courses/builtin-courses-screen';
import { PasteListScreen } from '@/app/paste/paste-list-screen';
import { PaywallScreen } from '@/app/paywall/paywall-screen';
import { AllowancesScreen } from '@/app/settings/allowances-screen';
import { MethodChoiceScreen } from '@/app/settings/method-choice-screen';
import { RecentPlayersScreen } from '@/app/settings/recent-players-screen';
import { ScratchHelpScreen } from '@/app/settings/scratch-help-screen';
import { useThemeName } from '@/components/theme';
import { COLORS, type ThemeName } from '@/constants/theme';

import type { RootStackParams } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParams>();

function buildNavigationTheme(themeName: ThemeName): Theme {
  const colors = COLORS[themeName];
  return {
    dark: themeName === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.pageBackground,
      card: colors.cardBackground,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const themeName = useThemeName();

  return (
    <NavigationContainer theme={buildNavigationTheme(themeName)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="BuiltinCourses" getComponent={() => BuiltinCoursesScreen} />
        <Stack.Screen name="CourseEditor" getComponent={() => CourseEditorScreen} />
        <Stack.Screen name="PasteList" getComponent={() => PasteListScreen} />
        <Stack.Screen name="MethodChoice" getComponent={() => MethodChoiceScreen} />
        <Stack.Screen name="Allowances" getComponent={() => AllowancesScreen} />
        <Stack.Screen name="RecentPlayers" getComponent={() => RecentPlayersScreen} />
        <Stack.Screen name="ScratchHelp" getComponent={() => ScratchHelpScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={{ presentation: 'modal' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
