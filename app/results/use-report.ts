import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccess, useAppStore, useSelectedCourse } from '@/app/app-context';
import { canCalculate } from '@/lib/billing/access';
import { validateDraft } from '@/lib/calculation/validate-draft';
import type { Mode } from '@/lib/data/schemas/draft';
import { buildReport, type Report } from '@/lib/results/report';

/** Derives the results from the current inputs and settings. Undefined if they are invalid or access has ended. */
export function useReport(mode: Mode): Report | undefined {
  const draft = useAppStore('calculation', (state) => state.draft);
  const settings = useAppStore('settings', (state) => state.settings);
  const course = useSelectedCourse();
  const { accessState } = useAccess();

  const { calculation } = validateDraft({ ...draft, mode }, course);
  return calculation && canCalculate(accessState) ? buildReport(calculation, settings) : undefined;
}

export function useReturnToCalculator(shouldReturn: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldReturn && isFocused) navigation.dispatch(StackActions.popToTop());
  }, [shouldReturn, isFocused, navigation]);
}
