import type { ReactElement } from 'react';

import { useAppStore } from '@/app/app-context';
import type { RootScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/app-text';
import { CheckIndicator } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { NavigationBar } from '@/components/navigation-bar';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { FullScreen, ScrollContent } from '@/components/screen';

import { METHOD_SETTINGS, METHOD_TEXT } from './methods';

export function MethodChoiceScreen({ route }: RootScreenProps<'MethodChoice'>): ReactElement {
  const { setting } = route.params;
  const { settings, updateSettings } = useAppStore('settings', (state) => state);
  const { title, introduction, methods, note } = METHOD_SETTINGS[setting];

  return (
    <FullScreen>
      <NavigationBar title={title} />
      <ScrollContent>
        <AppText color="textSubtle">{introduction}</AppText>
        <RowGroup>
          {methods.map((method) => {
            const isSelected = settings[setting] === method;
            return (
              <ListItem
                key={method}
                role="radio"
                aria-checked={isSelected}
                {...METHOD_TEXT[method]}
                trailing={<CheckIndicator isChecked={isSelected} />}
                onPress={() => updateSettings({ [setting]: method })}
              />
            );
          })}
        </RowGroup>
        <Notice message={note} />
      </ScrollContent>
    </FullScreen>
  );
}
