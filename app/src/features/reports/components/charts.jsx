// The shapes only illustrate. Every number is also text, which is what a screen reader gets.
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, radius, Row, Section, space, Stack, Text, useTheme } from '../../../design-system';
import { formatNumber, formatPercent } from '../../../utils/format';
import { totalOf } from '../rows';

const THIN = 10;
const THICK = 24;
// So that one lead among thousands can still be seen.
const LEAST_PERCENT = 1.5;

/** `parts` are `{tone, from, width}`, in percent of the track. */
function Track({ parts, height, corner = 0 }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.sunken }]}>
      <Svg width="100%" height={height}>
        {parts.map(({ tone, from, width }) => (
          <Rect
            key={tone}
            x={`${from}%`}
            width={`${width}%`}
            height={height}
            rx={corner}
            fill={tones[tone].chart}
          />
        ))}
      </Svg>
    </View>
  );
}

function Figure({ row: { label, count, tone }, total, withKey }) {
  const { tones } = useTheme();
  const share = formatPercent(total === 0 ? 0 : Math.round((100 * count) / total));
  return (
    <Row accessible role="img" aria-label={`${label}: ${formatNumber(count)}, ${share}`}>
      {withKey ? <View style={[styles.key, { backgroundColor: tones[tone].chart }]} /> : null}
      <Text style={styles.label}>{label}</Text>
      <Text variant="strong">{formatNumber(count)}</Text>
      <Text variant="caption" color="muted" style={styles.share}>
        {share}
      </Text>
    </Row>
  );
}

/** A bar for each of `rows`, which are `{key, label, count, tone}`. A funnel's bars are centred. */
export function BarChart({ title, rows, funnel }) {
  const total = totalOf(rows);
  const most = Math.max(...rows.map(({ count }) => count));

  function barOf({ count, tone }) {
    const width = count === 0 ? 0 : Math.max(LEAST_PERCENT, (100 * count) / most);
    return { tone, width, from: funnel ? (100 - width) / 2 : 0 };
  }

  return (
    <Section title={title}>
      <Card>
        {rows.map((row) => (
          <Stack key={row.key} gap="xs">
            <Figure row={row} total={total} />
            <Track
              parts={[barOf(row)]}
              height={funnel ? THICK : THIN}
              corner={funnel ? radius.sm : THIN / 2}
            />
          </Stack>
        ))}
      </Card>
    </Section>
  );
}

/** One bar, split among `rows`. */
export function SplitChart({ title, rows }) {
  const total = totalOf(rows);
  const percentOf = (count) => (100 * count) / (total || 1);
  const parts = rows.map(({ tone, count }, index) => ({
    tone,
    from: percentOf(totalOf(rows.slice(0, index))),
    width: percentOf(count),
  }));
  return (
    <Section title={title}>
      <Card>
        <Track parts={parts} height={THICK} />
        {rows.map((row) => (
          <Figure withKey key={row.key} row={row} total={total} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.sm },
  key: { width: space.md, height: space.md, borderRadius: radius.full },
  label: { flex: 1 },
  share: { minWidth: space.xxxl + space.xs, textAlign: 'right' },
});
