import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { TOP_LEVEL, XP_PER_STAR } from '@/config/ranks';
import { useAtlas } from '@/hooks/sky/useAtlas';
import { formatXp } from '@/utils/format';

import { CurrentConstellation } from './CurrentConstellation';
import { FinishedConstellations } from './FinishedConstellations';
import { NextConstellation } from './NextConstellation';
import { NextStar } from './NextStar';
import { NightCard } from './NightCard';

export function Atlas() {
  const { isOpen, isFull, finished, constellation, lit, next } = useAtlas();
  const [level, xp] = [TOP_LEVEL, formatXp(XP_PER_STAR)];
  return (
    <Section title={t`Night sky`} note={t`${finished} of 88 constellations`}>
      <View style={styles.atlas} testID="atlas">
        <NightCard style={styles.card}>
          {isFull ? (
            <AppText variant="section" style={styles.words}>
              {t`The whole sky is lit, and your stars go on counting.`}
            </AppText>
          ) : (
            <CurrentConstellation constellation={constellation} lit={lit} />
          )}
          <View style={styles.words}>
            {isOpen ? (
              <NextStar />
            ) : (
              <AppText variant="label">
                {t`Past level ${level}, every ${xp} lights a real star.`}
              </AppText>
            )}
          </View>
        </NightCard>
        {isOpen && next && <NextConstellation constellation={next} />}
        {finished > 0 && <FinishedConstellations count={finished} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  atlas: { gap: 12, paddingTop: 4 },
  card: { gap: 8, paddingVertical: 14 },
  words: { gap: 6, paddingHorizontal: 16 },
});
