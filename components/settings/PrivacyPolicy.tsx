import { useState } from 'react';

import POLICY from '@/assets/policy.json';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';

export function PrivacyPolicy() {
  const [isShown, setShown] = useState(false);
  return (
    <Section title="Privacy">
      <AppText>{POLICY.text}</AppText>
      <ListRow title={POLICY.title} onPress={() => setShown(true)} />
      {isShown && (
        <Sheet title={POLICY.title} onClose={() => setShown(false)}>
          <AppText>{POLICY.text}</AppText>
          {POLICY.sections.map(({ title, text }) => (
            <Section key={title} title={title}>
              <AppText>{text}</AppText>
            </Section>
          ))}
        </Sheet>
      )}
    </Section>
  );
}
