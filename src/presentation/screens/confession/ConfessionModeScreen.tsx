import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectOpenText } from '@/application/actions/mode';
import { selectListRows } from '@/application/selectors';
import { CLOSING_WORDS } from '@/content/confessionWords';
import { CLOSING_ID } from '@/domain/stepping';
import { numeral } from '@/domain/wording';

import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { layout } from '../../components/layout';
import { Pane } from '../../components/reading/Pane';
import { useReading, type Reading } from '../../components/reading/useReading';
import { useAsk } from '../../components/sheet/useAsk';
import { useApp, useAppState } from '../../hooks/useApp';
import { useAwake } from '../../hooks/useAwake';
import type { ScreenProps } from '../../navigation/routes';
import { useOpen } from '../../navigation/useOpen';
import { ModeControls } from './ModeControls';
import { ModeList } from './ModeList';

const GLANCE_MS = 1000;
const CLOSING = {
  title: 'Closing words',
  words: CLOSING_WORDS,
  after:
    'The priest gives you a penance, and asks for the Act of Contrition. After the absolution, press and hold Done.',
};

function OpenText({ reading }: { reading: Reading }): ReactElement {
  const { reveal } = useApp();
  const rows = useAppState(selectListRows);
  const words = useAppState((state) => state.revealed?.text ?? '');
  const number = rows.findIndex(({ id }) => id === reading.textId) + 1;
  const item = { title: `Item ${numeral(number)} of ${numeral(rows.length)}`, words };
  return (
    <Pane
      reading={reading}
      {...(reading.textId === CLOSING_ID ? CLOSING : item)}
      trailing={<Button label="Hide" kind="tinted" variant="footMinor" onPress={reveal.mask} />}
    />
  );
}

export function ConfessionModeScreen({ navigation }: ScreenProps<'ConfessionMode'>): ReactElement {
  const { mode, reveal } = useApp();
  const ask = useAsk();
  const open = useOpen();
  const reading = useReading(useAppState(selectOpenText));
  const { textId, isAtEnd } = reading;
  useAwake();

  // A text counts as read once the person moves on from its end, or has had time for a glance.
  useEffect(() => {
    if (!textId || !isAtEnd) return;
    const glance = setTimeout(() => mode.noteReadWhole(textId), GLANCE_MS);
    return () => {
      clearTimeout(glance);
      mode.noteReadWhole(textId);
    };
  }, [mode, textId, isAtEnd]);

  // Android's Back arrives as GO_BACK. The mode's own ways out pop it, or reset the stack.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type === 'GO_BACK') event.preventDefault();
        reveal.mask();
      }),
    [navigation, reveal],
  );

  function leave(): void {
    ask({
      title: 'Did you make your confession?',
      options: [
        { label: 'Yes', kind: 'filled', onChosen: () => open.afterConfession('mode') },
        { label: 'Not now', onChosen: () => navigation.pop() },
      ],
      cancel: 'Stay in Confession Mode',
    });
  }

  return (
    <Frame footer={<ModeControls reading={reading} onLeave={leave} />}>
      <View style={layout.fill}>
        <ModeList hidden={!!textId} />
        {textId && <OpenText reading={reading} />}
      </View>
    </Frame>
  );
}
