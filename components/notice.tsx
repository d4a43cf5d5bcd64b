import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { createStylesHook, useLayoutMetrics } from './theme';
import { useAnnouncement } from './use-announcement';

export type NoticeProps = {
  message: string;
  /** A bold lead-in before `message`. */
  title?: string;
  /** `status` and `error` report the outcome of an action, and are announced to the screen reader. */
  tone?: 'info' | 'status' | 'error';
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Notice({ message, title, tone = 'info', action, style }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayoutMetrics();
  const isError = tone === 'error';
  useAnnouncement(tone === 'info' ? null : `${title ?? ''} ${message}`.trim());

  return (
    <View style={[styles.notice, isError && styles.errorNotice, !hasLargeText && styles.inline, style]}>
      <View style={[styles.body, !hasLargeText && styles.fill]}>
        <View style={styles.icon}>
          <Icon
            name={isError ? 'alert-circle-outline' : 'information-circle-outline'}
            color={isError ? 'error' : 'primary'}
            size="small"
          />
        </View>
        <AppText
          selectable={isError}
          role={isError ? 'alert' : undefined}
          variant="secondaryText"
          color="text"
          style={styles.fill}
        >
          {title && <AppText variant="secondaryStrong">{title} </AppText>}
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    columnGap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  errorNotice: { backgroundColor: colors.errorContainer },
  inline: { flexDirection: 'row', alignItems: 'center' },
  body: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 1 },
  fill: { flex: 1 },
}));
