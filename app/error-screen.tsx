import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FullScreen, ScrollContent } from '@/components/screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FullScreen>
      <ScrollContent>
        <EmptyState
          icon="flag-outline"
          title="Something went wrong"
          message="Your saved courses and players are still on this phone."
        >
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollContent>
    </FullScreen>
  );
}
