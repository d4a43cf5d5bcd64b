import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccess } from '@/app/app-context';
import { AddCourseButtons } from '@/app/courses/add-course-buttons';
import { AppText } from '@/components/app-text';
import { IllustratedHeading } from '@/components/illustrated-heading';
import { ScrollContent } from '@/components/screen';
import { useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { TRIAL_DAY_COUNT } from '@/lib/billing/access';

/** Shown in place of the calculator while there are no courses. */
export function FirstLaunch(): ReactElement {
  const { isShort } = useLayoutMetrics();
  const { accessState } = useAccess();

  return (
    <ScrollContent>
      <View style={styles.content}>
        <IllustratedHeading
          illustrationHeight={isShort ? 100 : 196}
          caption="Level Tee"
          title={'A fair game\nfrom any tee'}
          message="Add the course you’re playing to get everyone’s Playing Handicap."
        />
        <AddCourseButtons />
        {accessState === 'trial' && (
          <AppText variant="secondaryText" align="center" style={styles.trialTerms}>
            Free for {TRIAL_DAY_COUNT} days. After that, calculating needs a one-off purchase.
          </AppText>
        )}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.lg },
  trialTerms: { marginTop: -SPACING.sm, alignSelf: 'center', maxWidth: 256 },
});
