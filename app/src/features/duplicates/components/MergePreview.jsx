import { Notice, Section, Stack, Text } from '../../../design-system';
import { useNames } from '../hooks';
import { cautionsOf, describeMerge } from '../wording';

function Values({ title, rows }) {
  if (rows.length === 0) return null;
  return (
    <Stack gap="xxs">
      <Text variant="strong">{title}</Text>
      {rows.map(({ label, value }) => (
        <Text key={label} numberOfLines={3}>
          <Text color="muted">{label}: </Text>
          {value}
        </Text>
      ))}
    </Stack>
  );
}

/** What merging with `candidate` would do, or why this user may not. */
export function MergePreview({ candidate }) {
  const names = useNames();
  if (candidate.refusal) return <Notice tone="warning" message={candidate.refusal.message} />;

  const cautions = cautionsOf(candidate, names);
  const { summary, gains, displaced } = describeMerge(candidate, names);
  return (
    <Section title="If you merge">
      {cautions.length > 0 ? <Notice tone="warning" message={cautions.join(' ')} /> : null}
      <Text color="muted">{summary}</Text>
      <Values title="It will have" rows={gains} />
      <Values title="Kept on its timeline" rows={displaced} />
    </Section>
  );
}
