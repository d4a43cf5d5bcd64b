import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ListItem } from '@/components/list-item';
import { NavigationBar } from '@/components/navigation-bar';
import { Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { FullScreen, ScrollContent } from '@/components/screen';
import { SPACING } from '@/constants/theme';

const STEPS = [
  { title: 'Leave out (CR − Par)', detail: 'In Settings, under Course Handicap, choose Without.' },
  { title: 'Choose Medal', detail: 'In Mixed, pick the course, the format and Medal.' },
  { title: 'Enter 0 for everyone', detail: 'Give each player their tee and an index of 0, then Calculate.' },
];

export function ScratchHelpScreen(): ReactElement {
  return (
    <FullScreen>
      <NavigationBar title="Scratch events" />
      <ScrollContent>
        <AppText color="textSubtle">
          With no handicaps, players on a harder tee still receive the difference in Course Rating.
        </AppText>
        <RowGroup>
          {STEPS.map((step, index) => (
            <ListItem
              key={step.title}
              {...step}
              leading={
                <AppText variant="cardTitle" color="primary" style={styles.stepNumber}>
                  {index + 1}
                </AppText>
              }
            />
          ))}
        </RowGroup>
        <Notice message="Your recent players keep their real indexes. Switch the formula back before your next handicap round." />
      </ScrollContent>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: SPACING.xl },
});
