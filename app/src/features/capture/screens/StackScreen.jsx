import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Button, QueryView, Screen, showToast } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { successFeedback } from '../../../native/haptics';
import * as ROUTE from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/format';
import { StackCard } from '../components/StackCard';
import { needsCheck, saveClean } from '../stack';
import { useDiscard } from '../useDiscard';
import { useStack } from '../useStack';

const idOf = (card) => card.draft.id;
const inState = (cards, wanted) => cards.filter(({ state }) => state === wanted);
const NO_ANCHOR = { disabled: true };

const summaryOf = (counts) =>
  Object.entries(counts)
    .filter(([, cards]) => cards.length > 0)
    .map(([words, cards]) => `${cards.length} ${words}`)
    .join(' · ');

export function StackScreen({ navigation }) {
  const device = useDevice();
  const [isSaving, setSaving] = useState(false);
  const query = useStack(useIsFocused() && !isSaving);
  const discard = useDiscard();
  const cards = query.data ?? [];
  const [clean, unread] = [inState(cards, 'clean'), inState(cards, 'unread')];
  const toCheck = cards.filter(needsCheck);

  function openInTurn(some) {
    const [first, ...queue] = some.map((card) => ({
      draftId: idOf(card),
      isDuplicate: card.state === 'duplicate',
    }));
    navigation.push(ROUTE.RECORD_FORM, { ...first, queue });
  }

  const save = useAction(async () => {
    setSaving(true);
    const saved = await saveClean(device, clean.map(idOf)).finally(() => setSaving(false));
    const left = (await query.refetch()).data?.filter(needsCheck) ?? [];
    successFeedback();
    showToast(`${formatCount(saved, 'card')} saved`);
    if (left.length > 0 && navigation.isFocused()) openInTurn(left);
  });

  function footer() {
    if (clean.length > 0) {
      const label = `Save ${formatCount(clean.length, 'ready card')}`;
      return <Button label={label} busy={save.busy} onPress={save.run} />;
    }
    if (toCheck.length === 0) return null;
    const label = `Check ${formatCount(toCheck.length, 'card')}`;
    return <Button label={label} onPress={() => openInTurn(toCheck)} />;
  }

  const renderCard = ({ item: card }) => (
    <StackCard
      key={idOf(card)}
      card={card}
      onOpen={() => openInTurn(needsCheck(card) ? toCheck.slice(toCheck.indexOf(card)) : [card])}
      onDiscard={() => discard.ask(card.draft)}
    />
  );
  const empty = {
    icon: 'check-all',
    tone: 'success',
    title: 'The stack is done',
    message: 'No card is left to save or check.',
    action: { label: 'Done', onPress: () => navigation.popToTop() },
  };

  return (
    <Screen
      scroll={false}
      title="Stack"
      subtitle={summaryOf({ ready: clean, 'to check': toCheck, 'to read': unread })}
      footer={footer()}
    >
      <QueryView inset query={query} empty={empty}>
        {() => (
          <FlashList
            data={cards}
            keyExtractor={idOf}
            renderItem={renderCard}
            maintainVisibleContentPosition={NO_ANCHOR}
          />
        )}
      </QueryView>
      {discard.question}
    </Screen>
  );
}
