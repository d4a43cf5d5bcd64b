import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccess, useAppStore } from '@/app/app-context';
import type { RootScreenProps } from '@/app/navigation/routes';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { IllustratedHeading } from '@/components/illustrated-heading';
import { ListItem } from '@/components/list-item';
import { FullScreen, ScrollContent } from '@/components/screen';
import { useLayoutMetrics } from '@/components/theme';
import { SPACING } from '@/constants/theme';
import { CACHED_UNLOCK_DAY_COUNT } from '@/lib/billing/access';

import { describeAccess } from './access-text';
import { PurchaseButtons } from './purchase-buttons';

const OFFER_HEADING = { title: 'Unlock Level Tee', message: 'Pay once. No subscription, no account.' };
const RECONNECT_HEADING = {
  title: 'Reconnect to carry on',
  message: `The store hasn’t confirmed your unlock for ${CACHED_UNLOCK_DAY_COUNT} days. Go online and tap Restore. You won’t be charged again.`,
};

const BENEFITS = [
  { title: 'Unlimited calculations', detail: 'Every format, 9 or 18 holes' },
  { title: 'Mixed tees made fair', detail: 'For singles, pairs and teams' },
  { title: 'The working, step by step', detail: 'And the holes where strokes fall' },
];

export function PaywallScreen({ route, navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { resultsMode } = route.params;
  const { isShort } = useLayoutMetrics();
  const refreshStatus = useAppStore('entitlement', (state) => state.refreshStatus);
  const access = useAccess();
  const isUnlocked = access.accessState === 'unlocked';
  const isFormerBuyer = access.accessState === 'verificationExpired';

  // Calculate has asked the store already; the trial chip and Settings have not.
  useEffect(() => {
    if (!resultsMode) refreshStatus();
  }, [resultsMode, refreshStatus]);

  // Also covers an unlock that arrives from a status request, such as an approved pending purchase.
  useEffect(() => {
    if (!isUnlocked) return;
    if (resultsMode) {
      navigation.popTo('Tabs', {
        screen: resultsMode,
        params: { screen: 'Results', params: { mode: resultsMode } },
      });
    } else {
      navigation.goBack();
    }
  }, [isUnlocked, resultsMode, navigation]);

  return (
    <FullScreen>
      <IconButton
        label="Close"
        name="close"
        color="textSubtle"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
      <ScrollContent>
        <View style={styles.content}>
          <IllustratedHeading
            illustrationHeight={isShort ? null : 170}
            caption={describeAccess(access)}
            {...(isFormerBuyer ? RECONNECT_HEADING : OFFER_HEADING)}
          />
          {!isFormerBuyer && (
            <View style={styles.benefits}>
              {BENEFITS.map((benefit, index) => (
                <ListItem
                  key={benefit.title}
                  hasDivider={!isShort && index < BENEFITS.length - 1}
                  leading={<Icon name="checkmark" />}
                  {...benefit}
                />
              ))}
            </View>
          )}
        </View>
      </ScrollContent>
      <PurchaseButtons isFormerBuyer={isFormerBuyer} />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', marginTop: SPACING.xs, marginRight: SPACING.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  benefits: { paddingHorizontal: SPACING.md },
});
