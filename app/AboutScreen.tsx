import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';

import { AppText } from '@/components/common/AppText';
import { Figure } from '@/components/common/Figure';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Licences } from '@/components/settings/Licences';
import { PrivacyPolicy } from '@/components/settings/PrivacyPolicy';

export function AboutScreen() {
  const version = Constants.expoConfig?.version ?? '';
  return (
    <Screen title={t`About`}>
      <Figure value="Cairnstep" label={t`Version ${version}`} />
      <PrivacyPolicy />
      <Section title={t`Languages`}>
        <AppText>{t`Cairnstep follows your phone’s language. Its translations were written by an AI model, and native speakers have not checked them yet.`}</AppText>
      </Section>
      <Section title={t`The stars`}>
        <AppText>{t`Constellations and star names come from d3-celestial, © 2015 Olaf Frohn, under the BSD-3-Clause licence. It draws on the International Astronomical Union’s constellations and on the XHIP star catalogue (Anderson and Francis, 2012).`}</AppText>
      </Section>
      <Licences />
    </Screen>
  );
}
