import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PinnedFooter } from '@/components/screen';
import { joinParts } from '@/lib/text/labels';

import { usePrice } from './use-price';
import { useTransaction } from './use-transaction';

/** For a former buyer, Restore is the main action. */
export function PurchaseButtons({ isFormerBuyer }: { isFormerBuyer: boolean }): ReactElement {
  const { activeTransaction, outcomeNotice, startTransaction } = useTransaction();
  const { isLoading: isPriceLoading, price } = usePrice();

  const buyButton = (
    <Button
      variant={isFormerBuyer ? 'outlined' : 'filled'}
      label={activeTransaction === 'purchase' ? 'Buying…' : joinParts(['Buy', price])}
      isBusy={activeTransaction === 'purchase'}
      disabled={activeTransaction === 'restore'}
      onPress={() => startTransaction('purchase')}
    />
  );

  return (
    <PinnedFooter>
      {outcomeNotice && <Notice {...outcomeNotice} />}
      {!isFormerBuyer && buyButton}
      <Button
        variant={isFormerBuyer ? 'filled' : 'outlined'}
        label={activeTransaction === 'restore' ? 'Restoring…' : 'Restore'}
        isBusy={activeTransaction === 'restore'}
        disabled={activeTransaction === 'purchase'}
        onPress={() => startTransaction('restore')}
      />
      {isFormerBuyer && buyButton}
      <AppText variant="secondaryText" align="center">
        {isPriceLoading ? 'Getting the price from the store…' : 'You can always add and edit courses.'}
      </AppText>
    </PinnedFooter>
  );
}
