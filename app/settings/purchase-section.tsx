import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAccess } from '@/app/app-context';
import type { RootNavigation } from '@/app/navigation/routes';
import { describeAccess } from '@/app/paywall/access-text';
import { useTransaction } from '@/app/paywall/use-transaction';
import { CheckIndicator, Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';

export function PurchaseSection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const access = useAccess();
  const { activeTransaction, outcomeNotice, startTransaction } = useTransaction();
  const isBusy = activeTransaction !== null;

  return (
    <>
      <RowGroup title="Level Tee">
        {access.accessState === 'unlocked' ? (
          <ListItem
            title="Unlocked"
            detail={describeAccess(access)}
            trailing={<CheckIndicator isChecked />}
          />
        ) : (
          <ListItem
            title="Unlock"
            detail={describeAccess(access)}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
        <ListItem
          title="Restore purchases"
          detail={isBusy ? 'Asking the store…' : 'If you’ve bought Level Tee before'}
          aria-busy={isBusy}
          trailing={<Icon name="refresh" color="textSubtle" size="small" />}
          onPress={() => startTransaction('restore')}
        />
      </RowGroup>
      {outcomeNotice && <Notice {...outcomeNotice} />}
    </>
  );
}
