import Constants from 'expo-constants';

import { AppText } from '@/components/common/AppText';
import { Figure } from '@/components/common/Figure';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Licences } from '@/components/settings/Licences';

export function AboutScreen() {
  return (
    <Screen title="About">
      <Figure value="Cairnstep" label={`Version ${Constants.expoConfig?.version}`} />
      <Section title="Privacy">
        <AppText>
          Cairnstep reads your step count and keeps it on this phone. It has no account, no
          analytics and no tracking, and it never connects to the internet or to a cloud backup.
          Something leaves the phone only when you share it yourself: a backup, a picture or a duel
          code.
        </AppText>
      </Section>
      <Licences />
    </Screen>
  );
}
