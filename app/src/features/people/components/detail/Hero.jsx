import { fullName } from '@lead-capture/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  ActionSquare,
  Avatar,
  MOST_BAR_SCALE,
  Row,
  space,
  Stack,
  Text,
} from '../../../../design-system';
import { FOLLOW_UP_LOOKS, joined } from '../../labels';
import { UnsentPill } from '../UnsentPill';

// Five fit across the smallest phone, and they wrap when the text is larger.
const ACTION_WIDTH = 55;

/** Who this is, with `children` as pills, and then Call, E-mail and the other `actions`. */
export function Hero({ person, actions, onReachOut, children }) {
  const { fontScale } = useWindowDimensions();
  const minWidth = ACTION_WIDTH * Math.min(fontScale, MOST_BAR_SCALE);
  const name = fullName(person);
  const position = joined([person.job_title, person.company]);
  const way = (type, address) => ({
    ...FOLLOW_UP_LOOKS[type],
    disabled: !address,
    onPress: () => onReachOut(person, type),
  });
  const squares = [way('call', person.phone), way('email', person.email), ...actions];

  return (
    <Stack gap="xs">
      <Stack gap="xs" style={styles.centred}>
        <Avatar name={name} size={64} />
        <Text role="heading" aria-level={2} variant="heading" center selectable style={styles.line}>
          {name}
        </Text>
        {position ? (
          <Text color="muted" center selectable style={styles.line}>
            {position}
          </Text>
        ) : null}
        <Row wrap style={styles.pills}>
          {children}
          <UnsentPill unsent={person.unsent} />
        </Row>
      </Stack>
      <Row wrap gap="xxs" style={styles.squares}>
        {squares.filter(Boolean).map((square) => (
          <View key={square.label} style={[styles.square, { minWidth }]}>
            <ActionSquare {...square} />
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  line: { alignSelf: 'stretch' },
  pills: { justifyContent: 'center' },
  squares: { alignItems: 'flex-start', justifyContent: 'center' },
  square: { flex: 1, marginTop: space.sm, maxWidth: ACTION_WIDTH * 2 },
});
