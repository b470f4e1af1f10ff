import { Image, StyleSheet, View } from 'react-native';
import { CardThumbnail, useCardSource } from '../../../components/CardThumbnail';
import { radius, useDesign } from '../../../design-system';
import { usePicture } from '../hooks';

const CROP_HEIGHT = 30;

const percent = (share) => `${100 * share}%`;

export function DraftPicture({ picture, label, style }) {
  return (
    <View style={style}>
      <CardThumbnail small image={usePicture(picture).data} label={label} />
    </View>
  );
}

/** The part of a read picture that `box` covers, with a margin of a fifth of its height. */
export function PictureCrop({ picture, box, label }) {
  const { colors } = useDesign();
  const query = usePicture(picture);
  const source = useCardSource(query.isPlaceholderData ? null : query.data);
  const margin = box.h / 5;
  const [width, height] = [box.w + 2 * margin, box.h + 2 * margin];
  const frame = {
    aspectRatio: width / height,
    maxWidth: (CROP_HEIGHT * width) / height,
    backgroundColor: colors.sunken,
  };
  const whole = {
    left: percent((margin - box.x) / width),
    top: percent((margin - box.y) / height),
    width: percent(picture.reading.width / width),
    height: percent(picture.reading.height / height),
  };
  return (
    <View accessible role="img" aria-label={label} style={[styles.crop, frame]}>
      <Image aria-hidden source={source} resizeMode="stretch" style={[styles.whole, whole]} />
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { width: '100%', overflow: 'hidden', borderRadius: radius.sm / 2 },
  whole: { position: 'absolute' },
});
