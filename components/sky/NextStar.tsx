import { t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { starOf } from '@/game/sky/nightSky';
import { useNextStar } from '@/hooks/sky/useAtlas';
import { STARLIGHT } from '@/styles/nightSky';
import { DARK } from '@/styles/theme';

export function NextStar() {
  const { star, fraction, way } = useNextStar();
  const name = starOf(star)?.name;
  const title = name ? t`Next star: ${name}` : t`Next star`;
  return (
    <>
      <AppText variant="strong">{title}</AppText>
      <ProgressBar label={title} fraction={fraction} colors={[STARLIGHT, DARK.gold]} />
      <AppText variant="label" tone="quiet">
        {way}
      </AppText>
    </>
  );
}
