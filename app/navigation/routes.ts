import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MethodSetting } from '@/app/settings/methods';
import type { Mode } from '@/lib/data/schemas/draft';

export type CalculatorStackParams = {
  Calculator: { mode: Mode };
  Results: { mode: Mode };
  Breakdown: { mode: Mode; rowId: string };
};

/** A calculator tab is named after its mode. */
export type TabParams = Record<Mode, NavigatorScreenParams<CalculatorStackParams> | undefined> & {
  courses: undefined;
  settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  BuiltinCourses: undefined;
  CourseEditor: { courseId?: string; initialName?: string };
  PasteList: { mode: Mode };
  /** With `resultsMode`, an unlock continues to the results of that calculator. */
  Paywall: { resultsMode?: Mode };
  MethodChoice: { setting: MethodSetting };
  Allowances: undefined;
  RecentPlayers: undefined;
  ScratchHelp: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type CalculatorScreenProps<Name extends keyof CalculatorStackParams> = CompositeScreenProps<
  NativeStackScreenProps<CalculatorStackParams, Name>,
  RootScreenProps<'Tabs'>
>;

export type RootNavigation = RootScreenProps<keyof RootStackParams>['navigation'];
