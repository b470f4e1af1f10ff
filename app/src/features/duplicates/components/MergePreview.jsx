import { StyleSheet } from 'react-native';
import { Notice, Row, Section, Stack, Text } from '../../../design-system';
import { useNames } from '../hooks';
import { cautionsOf, describeMerge } from '../wording';
import { ValueChoice } from './ValueChoice';

const LINKS_ONLY = 'A won lead stays in reports, so it is linked to the contact and both are kept.';

function Values({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <Stack gap="xxs">
      <Text variant="label">{title}</Text>
      {rows.map(({ label, value }) => (
        <Text key={label} variant="caption" numberOfLines={2}>
          <Text variant="caption" color="muted">
            {label}:{' '}
          </Text>
          {value}
        </Text>
      ))}
    </Stack>
  );
}

function Differences({ merge, names }) {
  const { choices, gains, displaced } = describeMerge(merge, names);
  const sides = merge.other.id ? ['Older record', 'Newer record'] : ['Saved', 'This capture'];
  return (
    <>
      {choices.length > 0 ? (
        <Stack gap="xs">
          <Row>
            {sides.map((side) => (
              <Text key={side} variant="tag" color="muted" center style={styles.side}>
                {side}
              </Text>
            ))}
          </Row>
          {choices.map(({ fields, ...choice }) => (
            <ValueChoice
              key={choice.label}
              {...choice}
              takesNewer={merge.take.includes(fields[0])}
              onPick={(isNewer) => merge.pick(fields, isNewer)}
            />
          ))}
        </Stack>
      ) : null}
      <Values title="It will also have" rows={gains} />
      <Values title="Kept on its timeline" rows={displaced} />
      <Text variant="caption" color="muted">
        {`The older ${merge.kept.kind} is kept, with all follow-ups and cards. Nothing typed is lost, and you can undo it.`}
      </Text>
    </>
  );
}

/** What the `merge` from `useMerge` would do, or why this user may not make it. */
export function MergePreview({ merge }) {
  const names = useNames();
  if (merge.refusal) return <Notice tone="warning" message={merge.refusal.message} />;

  const cautions = cautionsOf(merge, names).join(' ');
  return (
    <Section title={merge.past ? 'If you merge instead' : 'If you merge'}>
      {cautions ? <Notice tone={merge.past ? 'neutral' : 'warning'} message={cautions} /> : null}
      {merge.linksOnly ? (
        <Text color="muted">{LINKS_ONLY}</Text>
      ) : (
        <Differences merge={merge} names={names} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ side: { flex: 1 } });
