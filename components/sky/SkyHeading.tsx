import { StyleSheet } from 'react-native';

import { Headline } from '@/components/celebration/Headline';
import { AppText } from '@/components/common/AppText';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { STARLIGHT } from '@/styles/nightSky';

interface SkyHeadingProps {
  /** "Your 4th constellation" */
  title: string;
  name: string;
  testID: string;
}

export function SkyHeading({ title, name, testID }: SkyHeadingProps) {
  const fit = useSizeForHeight();
  return (
    <>
      <AppText variant="section" tone="quiet" centred style={{ fontSize: fit(15, 18) }}>
        {title}
      </AppText>
      <Headline role="heading" size={fit(52, 80)} style={styles.name} testID={testID}>
        {name}
      </Headline>
    </>
  );
}

const styles = StyleSheet.create({
  name: { color: STARLIGHT },
});
