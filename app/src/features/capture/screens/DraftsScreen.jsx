import { StyleSheet, View } from 'react-native';
import { Card, MenuRow, QueryView, Row, Screen, space } from '../../../design-system';
import * as ROUTE from '../../../navigation/routeNames';
import { formatAgo, formatCount } from '../../../utils/format';
import { DiscardButton } from '../components/DiscardButton';
import { draftTitle } from '../drafts';
import { captionOf, useDrafts } from '../hooks';
import { useDiscard } from '../useDiscard';

const EMPTY = {
  icon: 'check-all',
  tone: 'success',
  title: 'No drafts to finish',
  message: 'A card or form that you leave unsaved waits here.',
};

const isStacked = (draft) => draft.isStacked;

function DraftRow({ draft, onOpen, onDiscard }) {
  const state = draft.editOf && 'Unsaved changes';
  return (
    <Row gap="xxs" style={styles.row}>
      <View style={styles.grow}>
        <MenuRow
          icon={draft.isScan ? 'line-scan' : 'pencil-outline'}
          title={draftTitle(draft)}
          subtitle={captionOf(draft.kind, state, formatAgo(draft.updated_at))}
          trailing={false}
          onPress={onOpen}
        />
      </View>
      <DiscardButton draft={draft} onPress={onDiscard} />
    </Row>
  );
}

export function DraftsScreen({ navigation }) {
  const { ask, question } = useDiscard();

  return (
    <Screen title="Drafts" subtitle="Only on this phone until you save them">
      <QueryView query={useDrafts()} empty={EMPTY}>
        {(drafts) => (
          <Card divided>
            {drafts.some(isStacked) ? (
              <MenuRow
                icon="cards-outline"
                title="Stack"
                subtitle={`${formatCount(drafts.filter(isStacked).length, 'card')} to review`}
                onPress={() => navigation.navigate(ROUTE.STACK)}
              />
            ) : null}
            {drafts
              .filter((draft) => !isStacked(draft))
              .map((draft) => (
                <DraftRow
                  key={draft.id}
                  draft={draft}
                  onOpen={() =>
                    navigation.push(ROUTE.RECORD_FORM, {
                      draftId: draft.id,
                      isLastDraft: drafts.length === 1,
                    })
                  }
                  onDiscard={() => ask(draft)}
                />
              ))}
          </Card>
        )}
      </QueryView>
      {question}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -space.md }, grow: { flex: 1 } });
