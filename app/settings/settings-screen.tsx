import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/app/app-context';
import type { RootNavigation } from '@/app/navigation/routes';
import { ListItem } from '@/components/list-item';
import { RowGroup } from '@/components/row-group';
import { ScrollContent } from '@/components/screen';
import { ScreenTitle } from '@/components/screen-title';
import { FORMAT_IDS, isAllowanceChanged } from '@/lib/handicap';
import { formatCount } from '@/lib/text/numbers';

import { AboutSection } from './about-section';
import { CourseHandicapSection } from './course-handicap-section';
import { METHOD_SETTINGS, METHOD_TEXT } from './methods';
import { PresetCard } from './preset-card';
import { PurchaseSection } from './purchase-section';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const settings = useAppStore('settings', (state) => state.settings);
  const recentPlayerCount = useAppStore('recentPlayers', (state) => state.recentPlayers.length);
  const changedCount = FORMAT_IDS.filter((format) => isAllowanceChanged(format, settings.allowances)).length;

  return (
    <ScrollContent>
      <View>
        <ScreenTitle caption="How handicaps are worked out" title="Settings" />
        <PresetCard />
      </View>
      <CourseHandicapSection />
      <RowGroup title="Teams and matches">
        {(['teamMethod', 'matchMethod'] as const).map((setting) => (
          <ListItem
            key={setting}
            title={METHOD_SETTINGS[setting].title}
            detail={METHOD_TEXT[settings[setting]].title}
            onPress={() => navigation.navigate('MethodChoice', { setting })}
          />
        ))}
        <ListItem
          title="Allowances"
          detail={
            changedCount === 0
              ? 'Recommended for every format'
              : `Changed for ${formatCount(changedCount, 'format')}`
          }
          onPress={() => navigation.navigate('Allowances')}
        />
      </RowGroup>
      <PurchaseSection />
      <RowGroup title="Players">
        <ListItem
          title="Recent players"
          detail={recentPlayerCount === 0 ? 'None yet' : `${recentPlayerCount} remembered on this phone`}
          onPress={() => navigation.navigate('RecentPlayers')}
        />
      </RowGroup>
      <AboutSection />
    </ScrollContent>
  );
}
