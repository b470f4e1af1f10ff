import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, Icon, radius, shadow, space, Text, Touchable, useDesign } from '../design-system';
import { tapFeedback } from '../native/haptics';
import * as ROUTE from './routeNames';

const RAISED_ROUTE = ROUTE.CAPTURE_TAB;
const PILL_HEIGHT = 30;
const DISC_SIZE = 52;

function Tab({ icon, label, focused, raised, onPress }) {
  const { colors, tones } = useDesign();
  const ink = focused ? 'brand' : 'muted';
  const holder = raised
    ? [styles.disc, { backgroundColor: colors.primary }]
    : focused && { backgroundColor: tones.brand.tint };
  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      label={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.pill, holder]}>
        <Icon name={icon} size={raised ? 26 : 22} color={raised ? 'onFill' : ink} />
      </View>
      <Text
        variant="tag"
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useDesign();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function open(route, focused) {
    tapFeedback();
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  const tabs = state.routes.map((route, index) => {
    const { tabBarIcon, title } = descriptors[route.key].options;
    const focused = index === state.index;
    return (
      <Tab
        key={route.key}
        icon={tabBarIcon}
        label={title}
        focused={focused}
        raised={route.name === RAISED_ROUTE}
        onPress={() => open(route, focused)}
      />
    );
  });

  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={[column, styles.tabs]}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
  pill: {
    width: DISC_SIZE,
    height: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disc: { height: DISC_SIZE, marginTop: PILL_HEIGHT - DISC_SIZE, boxShadow: shadow.raised },
});
