import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { Feedback } from '@/components/common/Feedback';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useTheme } from '@/hooks/common/useTheme';
import { copyText, shareText, type Handover } from '@/services/messages';
import { RADIUS } from '@/styles/theme';

import type { DuelMessage } from './duelMessages';

interface CodeCardProps {
  title: string;
  message: DuelMessage;
  testID: string;
}

export function CodeCard({ title, message: { code, link, text }, testID }: CodeCardProps) {
  const theme = useTheme();
  const fit = useSizeForHeight();
  const [outcome, setOutcome] = useState<Handover>();

  function report(handover: Promise<Handover>) {
    setOutcome(undefined);
    void handover.then(setOutcome);
  }

  return (
    <Card tint="pinkWash">
      <AppText variant="section" role="heading" aria-level={2} centred>
        {title}
      </AppText>
      <View style={[styles.box, { backgroundColor: theme.page }]}>
        <AppText variant="code" centred selectable testID={testID}>
          {code}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          label={t`Copy`}
          icon="copy-outline"
          kind="second"
          compact
          grows
          onPress={() => report(copyText(code))}
        />
        <Button
          label={t`Share`}
          icon="share-outline"
          compact
          grows
          onPress={() => report(shareText(text))}
        />
      </ButtonRow>
      <Feedback
        centred
        tone="success"
        text={outcome === 'copied' && t`Copied. Paste it into any messenger.`}
      />
      <Feedback
        centred
        text={outcome === 'failed' && t`That didn’t work. Hold the code to select it.`}
      />
      <View
        accessible
        role="img"
        aria-label={t`The same code as a QR code, for your friend’s camera`}
        style={styles.qr}
        testID="qr-code"
      >
        <QRCode
          value={link}
          size={fit(140, 184)}
          quietZone={20}
          color={theme.onFill}
          backgroundColor={theme.paper}
        />
      </View>
      <AppText variant="caption" tone="quiet" centred>
        {t({
          message:
            'Your friend pastes the code under Duels, Enter code. Some cameras can also open it from here.',
          comment: 'Under a QR code. Duels and Enter code are the names of screens.',
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', borderRadius: RADIUS.button, overflow: 'hidden' },
  box: { padding: 10, borderRadius: RADIUS.button },
});
