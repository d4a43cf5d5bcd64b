import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Illustration } from './illustration';

type IllustratedHeadingProps = {
  caption: string;
  title: string;
  message: string;
  /** Null omits the illustration. */
  illustrationHeight: number | null;
};

export function IllustratedHeading({
  caption,
  title,
  message,
  illustrationHeight,
}: IllustratedHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {illustrationHeight !== null && <Illustration height={illustrationHeight} />}
      <View style={styles.text}>
        <AppText variant="overline" align="center">
          {caption}
        </AppText>
        <AppText variant="screenTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSubtle" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xl },
  text: { gap: SPACING.xs },
  message: { alignSelf: 'center', maxWidth: 310, marginTop: SPACING.xs },
});
