import { useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, radius, space, Touchable, useDesign } from '../design-system';
import { CardViewer } from './CardViewer';

export const useCardSource = (image) =>
  useMemo(() => (image ? { uri: `data:image/jpeg;base64,${image}` } : null), [image]);

/** The middle of a card's photo (a base64 JPEG), which opens full size. */
export function CardThumbnail({ image, label = 'View card', small }) {
  const { colors } = useDesign();
  const [isOpen, setOpen] = useState(false);
  const source = useCardSource(image);
  return (
    <>
      <Touchable
        label={label}
        onPress={() => setOpen(true)}
        style={[
          styles.frame,
          small && styles.small,
          { backgroundColor: colors.sunken, borderColor: colors.border },
        ]}
      >
        <Image aria-hidden source={source} resizeMode="cover" style={StyleSheet.absoluteFill} />
        {small ? null : (
          <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
            <Icon name="magnify-plus-outline" color="onFill" />
          </View>
        )}
      </Touchable>
      <CardViewer visible={isOpen} source={source} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 360,
    aspectRatio: 85 / 55,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  small: { borderRadius: radius.sm },
  badge: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    padding: space.xs,
    borderRadius: radius.sm,
  },
});
