import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Illustration } from './illustration';

const MIN_TALL_WINDOW_HEIGHT = 700;
const ILLUSTRATION_HEIGHTS = { tall: 184, short: 104 };

type IllustratedHeadingProps = { caption: string; title: string; message: string };

export function IllustratedHeading({ caption, title, message }: IllustratedHeadingProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.heading}>
      <Illustration
        height={height >= MIN_TALL_WINDOW_HEIGHT ? ILLUSTRATION_HEIGHTS.tall : ILLUSTRATION_HEIGHTS.short}
      />
      <AppText variant="overline" align="center" style={styles.caption}>
        {caption}
      </AppText>
      <AppText variant="screenTitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSubtle" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  message: { alignSelf: 'center', maxWidth: 310 },
  caption: { marginTop: SPACING.lg, marginBottom: -SPACING.xs },
});
