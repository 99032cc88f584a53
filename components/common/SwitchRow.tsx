import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '@/hooks/common/useTheme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  testID: string;
}

export function SwitchRow({ isOn, onChange, testID, ...row }: SwitchRowProps) {
  const theme = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          accessibilityLabel={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: theme.green, false: theme.outline }}
          style={styles.switch}
          testID={testID}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { height: 30 },
});
