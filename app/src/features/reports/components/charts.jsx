// The shapes only illustrate. Every number is also text, which is what a screen reader gets.
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import {
  Card,
  Icon,
  MOST_BAR_SCALE,
  MostTextScale,
  radius,
  Row,
  Section,
  size,
  space,
  Text,
  Touchable,
  useDesign,
} from '../../../design-system';
import { formatFigure, formatPercent } from '../../../utils/format';
import { totalOf } from '../rows';

const THIN = 10;
const THICK = 24;
// So that one lead among thousands can still be seen.
const LEAST_PERCENT = 1.5;

/** `parts` are `{tone, from, width}`, in percent of the whole width. */
function Bar({ parts, height, corner = 0 }) {
  const { tones } = useDesign();
  return (
    <View aria-hidden style={styles.bar}>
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

/** A count that opens its leads. */
function Figure({ row: { label, count, tone, filters }, total, withKey, onOpen, children }) {
  const { tones } = useDesign();
  const share = formatPercent(total === 0 ? 0 : Math.round((100 * count) / total));
  return (
    <Touchable
      label={`${label}: ${formatFigure(count)}, ${share}`}
      onPress={() => onOpen(filters)}
      style={styles.figure}
    >
      {/* Larger text would break the names to make room for the figures. */}
      <MostTextScale value={MOST_BAR_SCALE}>
        <Row>
          {withKey ? <View style={[styles.key, { backgroundColor: tones[tone].chart }]} /> : null}
          <Text numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant="strong">{formatFigure(count)}</Text>
          <Text variant="caption" color="muted" style={styles.share}>
            {share}
          </Text>
          <Icon name="chevron-right" />
        </Row>
      </MostTextScale>
      {children}
    </Touchable>
  );
}

function widthsOf(rows) {
  const most = Math.max(...rows.map(({ count }) => count));
  return ({ count }) => Math.max(LEAST_PERCENT, (100 * count) / most);
}

/** A bar for each of `rows`, which come from `rows.js`. */
export function BarChart({ title, rows, onOpen }) {
  const total = totalOf(rows);
  const widthOf = widthsOf(rows);
  return (
    <Section title={title}>
      <Card style={styles.chart}>
        {rows.map((row) => (
          <Figure key={row.key} row={row} total={total} onOpen={onOpen}>
            {row.count > 0 ? (
              <Bar
                parts={[{ tone: row.tone, from: 0, width: widthOf(row) }]}
                height={THIN}
                corner={THIN / 2}
              />
            ) : null}
          </Figure>
        ))}
      </Card>
    </Section>
  );
}

/** The `children` draw `rows`, which follow as their key. */
function KeyedChart({ title, rows, onOpen, children }) {
  const total = totalOf(rows);
  return (
    <Section title={title}>
      <Card style={styles.chart}>
        {children}
        {rows.map((row) => (
          <Figure withKey key={row.key} row={row} total={total} onOpen={onOpen} />
        ))}
      </Card>
    </Section>
  );
}

/** Centred bars, one on another. */
export function FunnelChart({ rows, ...props }) {
  const widthOf = widthsOf(rows);
  const partOf = (row) => ({ tone: row.tone, from: (100 - widthOf(row)) / 2, width: widthOf(row) });
  return (
    <KeyedChart rows={rows} {...props}>
      {rows
        .filter(({ count }) => count > 0)
        .map((row) => (
          <Bar key={row.key} parts={[partOf(row)]} height={THICK} corner={radius.sm} />
        ))}
    </KeyedChart>
  );
}

/** One bar, split among `rows`. */
export function SplitChart({ rows, ...props }) {
  const total = totalOf(rows);
  const percentOf = (count) => (100 * count) / total;
  const parts = rows.map(({ tone, count }, index) => ({
    tone,
    from: percentOf(totalOf(rows.slice(0, index))),
    width: percentOf(count),
  }));
  return (
    <KeyedChart rows={rows} {...props}>
      <Bar parts={parts} height={THICK} />
    </KeyedChart>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  bar: { overflow: 'hidden', borderRadius: radius.sm },
  figure: { justifyContent: 'center', gap: space.xs, paddingVertical: space.xxs },
  key: { width: space.md, height: space.md, borderRadius: radius.full },
  // Without a least width, a name with no spaces would push the figures out of the card.
  label: { flex: 1, minWidth: 0 },
  share: { minWidth: size.control, textAlign: 'right' },
});
