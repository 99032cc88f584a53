import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import LICENCES from '@/assets/licences.json';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';
import { formatNumber } from '@/utils/format';

function formatWorks(works: number) {
  const count = formatNumber(works);
  return plural(works, { one: `${count} work`, other: `${count} works` });
}

export function Licences() {
  const [shown, setShown] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <Section title={t`Licences`} note={t`For the app, its libraries, fonts and star data`}>
      {LICENCES.map((licence) => (
        <ListRow
          key={licence.name}
          title={licence.name}
          detail={formatWorks(licence.works.length)}
          onPress={() => setShown(licence)}
        />
      ))}
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(null)}>
          <AppText variant="label">{shown.works.join('\n\n')}</AppText>
          <AppText variant="label" tone="quiet">
            {shown.text}
          </AppText>
        </Sheet>
      )}
    </Section>
  );
}
