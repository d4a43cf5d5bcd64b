import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from './app-text';
import { TeeMarker } from './tee-marker';

/** Text that is led by the marker of `teeName`, if there is one. */
export function TeeText({
  teeName,
  ...textProps
}: Omit<AppTextProps, 'style'> & { teeName: string | undefined }): ReactElement {
  return (
    <View style={styles.row}>
      {teeName !== undefined && <TeeMarker teeName={teeName} />}
      <AppText style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
