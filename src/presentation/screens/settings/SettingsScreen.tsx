import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useApp, useAppState } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/scales';
import { DeviceGroups } from './DeviceGroups';
import { HistoryGroup } from './HistoryGroup';
import { LastConfessionGroup } from './LastConfessionGroup';
import { PurchaseGroup } from './PurchaseGroup';
import { RetentionGroup } from './RetentionGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings, attempt } = useApp();
  const keep = (): Promise<void> => attempt(settings.confirmAsShown());
  const inDoubt = useAppState((state) => state.settings.inDoubt);
  return (
    <Page back title="Settings">
      {inDoubt && (
        <Notice
          icon="alert-circle-outline"
          text="Check “Confessed items” and “App lock” below, as they may not be what you chose."
        >
          <Button label="Keep these settings" kind="text" onPress={keep} />
        </Notice>
      )}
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
        <Text variant="note" style={layout.shrink}>
          What you write stays on this device.
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  foot: { justifyContent: 'center', gap: space.s, marginTop: space.m },
});
