import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesign } from '../theme';
import { column, size, space } from '../tokens/metrics';
import { MOST_BAR_SCALE } from '../tokens/typography';
import { useBottomInset } from '../useBottomInset';
import { GlyphButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ScrollArea } from './ScrollArea';
import { MostTextScale, Text } from './Text';
import { useToastClearance } from './Toast';
import { Touchable } from './Touchable';

function Titles({ title, subtitle, large, menu }) {
  const Frame = menu ? Touchable : View;
  return (
    <Frame style={styles.titles} {...menu}>
      <Row gap="xxs">
        <Text
          role="heading"
          variant={large ? 'title' : 'subheading'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {menu ? <Icon name="chevron-down" color="brand" /> : null}
      </Row>
      {subtitle ? (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </Frame>
  );
}

/** `menu` holds the button's props for a title that opens a choice. */
function Header({ actions, onBack, ...titles }) {
  const navigation = useNavigation();
  const showBack = Boolean(onBack) || (!titles.large && navigation.canGoBack());
  return (
    <Row gap="md" style={[column, styles.header]}>
      {showBack ? (
        <GlyphButton
          icon="arrow-left"
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      ) : null}
      <Titles {...titles} />
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

/** The frame of every screen. A tab gets a large title, and a pushed screen a Back button. */
export function Screen({
  hero,
  banner,
  footer,
  scroll = true,
  refreshControl,
  children,
  ...header
}) {
  const { colors } = useDesign();
  const { top, left, right } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  const coveredHeight = Math.max(bottomInset, tabBarHeight);
  useToastClearance(useIsFocused() ? coveredHeight + (footer ? footerHeight : 0) : 0);

  const frame = {
    backgroundColor: colors.page,
    paddingTop: hero ? 0 : top,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View role="main" style={[styles.fill, frame]}>
      <MostTextScale value={MOST_BAR_SCALE}>
        {header.title ? <Header large={tabBarHeight > 0} {...header} /> : null}
        {banner ? <View style={[column, styles.banner]}>{banner}</View> : null}
      </MostTextScale>
      {scroll ? (
        <ScrollArea refreshControl={refreshControl} contentContainerStyle={styles.grow}>
          {hero}
          <View style={[column, styles.grow, styles.content]}>{children}</View>
        </ScrollArea>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
      <View
        style={{
          height: coveredHeight - tabBarHeight,
          backgroundColor: footer ? colors.card : colors.page,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  title: { flexShrink: 1 },
  banner: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm },
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxxl,
    gap: space.lg,
  },
  bar: { borderTopWidth: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
