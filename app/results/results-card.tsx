import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { createStylesHook } from '@/components/theme';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Report } from '@/lib/results/report';
import { describeFormula, listFormatParts, listMethods } from '@/lib/results/report-text';
import { describeTee, joinParts, joinUnbrokenParts } from '@/lib/text/labels';

// The card is drawn in parts, so that its rows can be the items of a virtualised list.

export function ResultsCardHeader({ report }: { report: Report }): ReactElement {
  const styles = useStyles();
  const { course } = report.calculation;

  return (
    <View style={styles.header}>
      <AppText variant="overline" color="onCardHeader">
        {joinParts([...listFormatParts(report), course.holes === 9 && '9 holes'])}
      </AppText>
      <AppText variant="cardTitle" color="onCardHeader" role="heading" style={styles.courseName}>
        {course.name}
      </AppText>
      {report.teesInUse.map((tee) => (
        <AppText key={tee.id} variant="secondaryText" color="onCardHeader">
          {joinParts([tee.name, describeTee(tee)])}
        </AppText>
      ))}
    </View>
  );
}

export function ResultsCardFooter({ report }: { report: Report }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.footer}>
      <AppText variant="secondaryText">
        {joinParts([describeFormula(report), ...listMethods(report)])}
      </AppText>
      <AppText variant="secondaryText">
        {joinUnbrokenParts(['CH Course Handicap', 'PH Playing Handicap'])}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.cardHeader,
  },
  courseName: { marginVertical: 2 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.insetBackground,
  },
}));
