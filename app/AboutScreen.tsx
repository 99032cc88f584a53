import Constants from 'expo-constants';

import { AppText } from '@/components/common/AppText';
import { Figure } from '@/components/common/Figure';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Licences } from '@/components/settings/Licences';
import { PrivacyPolicy } from '@/components/settings/PrivacyPolicy';

export function AboutScreen() {
  return (
    <Screen title="About">
      <Figure value="Cairnstep" label={`Version ${Constants.expoConfig?.version}`} />
      <PrivacyPolicy />
      <Section title="The stars">
        <AppText>
          Constellations and star names come from d3-celestial, © 2015 Olaf Frohn, under the
          BSD-3-Clause licence. It draws on the International Astronomical Union’s constellations
          and on the XHIP star catalogue (Anderson and Francis, 2012).
        </AppText>
      </Section>
      <Licences />
    </Screen>
  );
}
