import type { ReactElement } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { without } from '@/application/without';
import type { CleanupRow } from '@/domain/cleanup';

import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { MaskedRow } from '../../components/MaskedRow';
import { itemLooks } from '../../components/RowFace';
import { Title } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { useScroller } from '../../components/scroll/useScroller';
import { Touchable } from '../../components/Touchable';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { size } from '../../theme/scales';
import { useConfessionEditor } from './useConfessionEditor';
import { WHY_IT_STAYS } from './whyItStays';

function Header(): ReactElement {
  return (
    <Title
      title="For next time"
      intro="Choose any that you want to bring to your next confession. They stay on your list."
    />
  );
}

export function NextTimeScreen({ route, navigation }: ScreenProps<'NextTime'>): ReactElement {
  const { editor, rows } = useConfessionEditor(route.params);
  const scroller = useScroller('footer');
  const { list, attempt } = useApp();

  /** Taking back one's own tick is not a choice to cover. */
  function toggle({ id, changedAt, reasonToStay }: CleanupRow): void {
    const others = without(editor.form.chosenToCover, [id]);
    if (reasonToStay && reasonToStay !== 'leftForNextTime') {
      return editor.update({ chosenToCover: { ...others, [id]: changedAt } });
    }
    if (id in editor.form.chosenToCover) editor.update({ chosenToCover: others });
    void attempt(list.leaveForNextTime(id, !reasonToStay));
  }

  function renderItem({ item, index }: ListRenderItemInfo<CleanupRow>): ReactElement {
    const row = itemLooks(item, index);
    const tick = item.reasonToStay === 'leftForNextTime' ? 'checkbox' : 'checkbox-outline';
    const box = (
      <Touchable
        role="checkbox"
        aria-label={`Leave item ${row.number} for next time`}
        aria-checked={!!item.reasonToStay}
        style={[layout.target, styles.box]}
        onPress={() => toggle(item)}
      >
        <Icon name={item.reasonToStay ? tick : 'square-outline'} size={26} />
      </Touchable>
    );
    const caption = item.reasonToStay ? WHY_IT_STAYS[item.reasonToStay] : row.caption;
    return <MaskedRow screen="nextTime" id={item.id} {...row} caption={caption} trailing={box} />;
  }

  return (
    <Frame footer={<Button label="Back to After Confession" onPress={navigation.goBack} />}>
      <RowList
        scroller={scroller}
        data={rows}
        renderItem={renderItem}
        ListHeaderComponent={Header}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({ box: { minWidth: size.row, alignSelf: 'stretch' } });
