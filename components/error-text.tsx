import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './app-text';
import { useAnnouncement } from './use-announcement';

type ErrorTextProps = Pick<AppTextProps, 'align' | 'style'> & { message: string | null | undefined };

export function ErrorText({ message, ...textProps }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <AppText role="alert" variant="secondaryText" color="error" {...textProps}>
      {message}
    </AppText>
  );
}
