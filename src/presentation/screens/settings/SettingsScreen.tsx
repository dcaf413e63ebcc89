import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/scales';
import { DeviceGroups } from './DeviceGroups';
import { HistoryGroup } from './HistoryGroup';
import { LastConfessionGroup } from './LastConfessionGroup';
import { PurchaseGroup } from './PurchaseGroup';
import { RetentionGroup } from './RetentionGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <Page back title="Settings">
      <LastConfessionGroup />
      <RetentionGroup />
      <HistoryGroup />
      <DeviceGroups />
      <PurchaseGroup />
      <Group caption="This app">
        <Row label="About" onPress={() => navigation.navigate('About')} />
      </Group>
      <Group caption="Erase">
        <Row
          label="Delete everything"
          tone="danger"
          onPress={() => navigation.navigate('DeleteEverything')}
        />
      </Group>
      <View style={[layout.row, styles.foot]}>
        <Icon name="lock-closed-outline" tone="dim" size={16} />
        <Text variant="note" tone="dim" style={layout.shrink}>
          What you write stays on this device.
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'center', gap: space.s, marginTop: space.m },
});
