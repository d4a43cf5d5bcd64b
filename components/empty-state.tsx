import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { createStylesHook } from './theme';

type EmptyStateProps = { icon: IconName; title: string; message: string; children?: ReactNode };

/** `children` are the buttons that lead out of the state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size="xlarge" />
      </View>
      <AppText variant="cardTitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSubtle" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  message: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
}));
