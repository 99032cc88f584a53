import { t } from '@lingui/core/macro';
import { useState } from 'react';

import POLICY from '@/assets/policy.json';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { translateData } from '@/utils/translated';

const inLanguage = ({ title, text }: Record<'title' | 'text', string>) => ({
  title: translateData(title),
  text: text.split('\n\n').map(translateData).join('\n\n'),
});

export function PrivacyPolicy() {
  const [isShown, setShown] = useState(false);
  const lead = inLanguage(POLICY);
  return (
    <Section title={t`Privacy`}>
      <AppText>{lead.text}</AppText>
      <ListRow title={lead.title} onPress={() => setShown(true)} />
      {isShown && (
        <Sheet title={lead.title} onClose={() => setShown(false)}>
          <AppText>{lead.text}</AppText>
          {POLICY.sections.map(inLanguage).map(({ title, text }) => (
            <Section key={title} title={title}>
              <AppText>{text}</AppText>
            </Section>
          ))}
        </Sheet>
      )}
    </Section>
  );
}
