import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, MenuRow, QueryView, Row, Screen } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { formatAgo } from '../../../utils/format';
import { DiscardSheet } from '../components/DiscardSheet';
import { draftTitle } from '../drafts';
import { captionOf, useDrafts } from '../hooks';

const EMPTY = {
  icon: 'check-all',
  tone: 'success',
  title: 'No drafts to finish',
  message: 'A card or form that you leave unsaved waits here.',
};

function DraftRow({ draft, onOpen, onDiscard }) {
  const title = draftTitle(draft);
  const state = draft.editOf && 'Unsaved changes';
  return (
    <Row>
      <View style={styles.grow}>
        <MenuRow
          icon={draft.isScan ? 'line-scan' : 'pencil-outline'}
          title={title}
          subtitle={captionOf(draft.kind, state, formatAgo(draft.updated_at))}
          onPress={onOpen}
        />
      </View>
      <IconButton
        variant="plain"
        icon="trash-can-outline"
        label={`Discard ${title}`}
        onPress={onDiscard}
      />
    </Row>
  );
}

export function DraftsScreen({ navigation }) {
  const device = useDevice();
  const [unwanted, setUnwanted] = useState(null);
  const discard = useAction(async () => {
    await device.drafts.remove(unwanted.id);
    setUnwanted(null);
  });

  return (
    <Screen title="Drafts" subtitle="Only on this phone until you save them">
      <QueryView query={useDrafts()} empty={EMPTY}>
        {(drafts) => (
          <Card divided>
            {drafts.map((draft) => (
              <DraftRow
                key={draft.id}
                draft={draft}
                onOpen={() =>
                  navigation.push('RecordForm', {
                    draftId: draft.id,
                    isLastDraft: drafts.length === 1,
                  })
                }
                onDiscard={() => setUnwanted(draft)}
              />
            ))}
          </Card>
        )}
      </QueryView>
      <DiscardSheet
        visible={Boolean(unwanted)}
        isEdit={Boolean(unwanted?.editOf)}
        busy={discard.busy}
        onConfirm={discard.run}
        onClose={() => setUnwanted(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
