import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccess } from '@/app/app-context';
import type { RootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';

import { describeAccess } from './access-text';

export function TrialChip(): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const access = useAccess();
  if (access.accessState !== 'trial') return null;

  return (
    <Chip accessibilityHint="Opens the unlock screen" onPress={() => navigation.navigate('Paywall', {})}>
      <AppText variant="secondaryText">{describeAccess(access)}</AppText>
    </Chip>
  );
}
