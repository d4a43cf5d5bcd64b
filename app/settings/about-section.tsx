import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactElement } from 'react';

import type { RootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { ALLOWANCES_INFO_URL } from '@/constants/links';

export function AboutSection(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const [hasBrowserFailed, setHasBrowserFailed] = useState(false);

  function openInfoPage(): void {
    setHasBrowserFailed(false);
    openBrowserAsync(ALLOWANCES_INFO_URL).catch(() => setHasBrowserFailed(true));
  }

  return (
    <>
      <RowGroup title="Help">
        <ListItem
          title="Scratch events"
          detail="Mixed tees with no handicaps"
          onPress={() => navigation.navigate('ScratchHelp')}
        />
        <ListItem
          role="link"
          title="Allowances and examples"
          detail="Rules of Handicapping, Appendix C"
          trailing={<Icon name="open-outline" color="textSubtle" size="small" />}
          onPress={openInfoPage}
        />
      </RowGroup>
      {hasBrowserFailed && (
        <Notice
          tone="error"
          title="The page couldn’t be opened. Its address is"
          message={ALLOWANCES_INFO_URL}
        />
      )}
      <RowGroup title="About">
        <ListItem
          title="Disclaimer"
          detail="No golf body endorses Level Tee. You are responsible for the accuracy of your inputs, settings and results."
        />
        <ListItem
          title="Privacy"
          detail="Level Tee collects no data. Your courses and players stay on this phone unless you share them. Your app store handles the purchase."
        />
      </RowGroup>
      <AppText variant="secondaryText" align="center">
        Version {Constants.expoConfig?.version}
      </AppText>
    </>
  );
}
