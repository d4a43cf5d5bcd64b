import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { TeeText } from '@/components/tee-text';
import { createStylesHook } from '@/components/theme';
import { FONT_FAMILIES, SIZES, SPACING } from '@/constants/theme';
import type { BreakdownSection } from '@/lib/results/breakdown';
import { getTeeLabel, joinParts } from '@/lib/text/labels';

export function BreakdownSteps({
  section: { title, tee, steps },
}: {
  section: BreakdownSection;
}): ReactElement {
  const styles = useStyles();

  return (
    <View>
      {title !== undefined && (
        <View style={styles.heading}>
          <AppText variant="sectionHeading" color="primary" role="heading" style={styles.title}>
            {title}
          </AppText>
          {tee && (
            <TeeText teeName={tee.name} variant="secondaryText">
              {getTeeLabel(tee)}
            </TeeText>
          )}
        </View>
      )}
      <View style={styles.steps}>
        {steps.map(({ label, detail, value, isTotal }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={joinParts([`${label} ${value}`, detail], '. ')}
            style={[styles.step, isTotal && styles.totalStep]}
          >
            <View style={styles.text}>
              <AppText variant="controlLabel" style={isTotal && styles.semiBold}>
                {label}
              </AppText>
              {detail !== undefined && <AppText variant="secondaryText">{detail}</AppText>}
            </View>
            <AppText variant="inputValue" style={!isTotal && styles.medium}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flexShrink: 1 },
  steps: { borderTopWidth: 1, borderTopColor: colors.text, marginBottom: SPACING.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: SIZES.button,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  totalStep: { borderBottomColor: colors.text },
  text: { flex: 1 },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semiBold: { fontFamily: FONT_FAMILIES.semiBold },
}));
