import type { Access } from '@/app/app-context';
import { TRIAL_DAY_COUNT } from '@/lib/billing/access';
import { formatCount } from '@/lib/text/numbers';

export function describeAccess({ accessState, trialDaysLeft }: Access): string {
  switch (accessState) {
    case 'trial':
      return `Trial · ${formatCount(trialDaysLeft, 'day')} left`;
    case 'trialEnded':
      return `Your ${TRIAL_DAY_COUNT}-day trial has ended`;
    case 'verificationExpired':
      return 'Your purchase needs a quick check';
    case 'unlocked':
      return 'Thank you for buying Level Tee';
  }
}
