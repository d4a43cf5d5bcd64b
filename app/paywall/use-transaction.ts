import { useState } from 'react';

import { useAppStore } from '@/app/app-context';
import type { NoticeProps } from '@/components/notice';
import type { TransactionOutcome, TransactionType } from '@/lib/data/stores/entitlement-store';

const OUTCOME_NOTICES: Record<TransactionOutcome, NoticeProps> = {
  unlocked: { tone: 'status', title: 'Level Tee is unlocked.', message: 'Enjoy your round.' },
  pending: {
    tone: 'status',
    title: 'Waiting for approval.',
    message: 'Level Tee unlocks once the purchase is approved.',
  },
  cancelled: { tone: 'status', title: 'Cancelled.', message: 'You haven’t been charged.' },
  notOwned: {
    tone: 'status',
    title: 'Nothing to restore.',
    message: 'This store account hasn’t bought Level Tee.',
  },
  refused: {
    tone: 'error',
    title: 'The store refused the purchase.',
    message: 'Check your payment details and try again.',
  },
  unreachable: {
    tone: 'error',
    title: 'Store unreachable.',
    message: 'Check your connection and try again.',
  },
};

type Transaction = {
  activeTransaction: TransactionType | null;
  /** Describes the outcome of the last transaction that this component started. */
  outcomeNotice: NoticeProps | null;
  startTransaction: (type: TransactionType) => Promise<void>;
};

export function useTransaction(): Transaction {
  const activeTransaction = useAppStore('entitlement', (state) => state.activeTransaction);
  const runTransaction = useAppStore('entitlement', (state) => state.runTransaction);
  const [outcome, setOutcome] = useState<TransactionOutcome | null>(null);

  async function startTransaction(type: TransactionType): Promise<void> {
    setOutcome(null);
    setOutcome(await runTransaction(type));
  }

  return { activeTransaction, outcomeNotice: outcome && OUTCOME_NOTICES[outcome], startTransaction };
}
