import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { column, radius, space } from '../tokens/metrics';
import { MOST_BAR_SCALE } from '../tokens/typography';
import { useBottomInset } from '../useBottomInset';
import { Button, GlyphButton } from './Button';
import { Row } from './Layout';
import { Dialog, Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { hideBriefToast, useToastClearance } from './Toast';

function Panel({ visible, title, subtitle, header, footer, onClose, children }) {
  const { colors } = useDesign();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(visible ? bottomInset + footerHeight : 0);

  return (
    <Dialog
      label={title}
      style={[styles.panel, { backgroundColor: colors.raised, paddingBottom: bottomInset }]}
    >
      <Row style={styles.heading}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          maxFontSizeMultiplier={MOST_BAR_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <GlyphButton variant="plain" icon="close" label="Close" onPress={onClose} />
      </Row>
      {header ? <View style={styles.header}>{header}</View> : null}
      <ScrollArea style={styles.scroll} contentContainerStyle={styles.body}>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
        {children}
      </ScrollArea>
      {footer ? (
        <View
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </Dialog>
  );
}

// A closing sheet keeps what it last showed, even if its owner has already dropped that data.
const SteadyPanel = memo(Panel, (previous, next) => !next.visible);

/** Renders outside the navigator: call navigation hooks in the owner, not in the sheet's content. */
export function Sheet(props) {
  // The last step's confirmation would lie over the sheet's own content.
  useEffect(() => {
    if (props.visible) hideBriefToast();
  }, [props.visible]);

  return (
    <Overlay
      visible={props.visible}
      onClose={props.onClose}
      style={styles.window}
      contentContainerStyle={[column, styles.surface]}
    >
      <SteadyPanel {...props} />
    </Overlay>
  );
}

export function QuestionSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  onConfirm,
  ...sheet
}) {
  const footer = (
    <>
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button variant="quiet" label={cancelLabel} onPress={sheet.onClose} />
    </>
  );
  return <Sheet subtitle={message} footer={footer} {...sheet} />;
}

const styles = StyleSheet.create({
  window: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xxl },
  surface: { flexShrink: 1, maxHeight: '100%' },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  heading: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  header: { paddingHorizontal: space.xl, paddingVertical: space.xs },
  scroll: { flexGrow: 0 },
  body: {
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.lg,
    gap: space.lg,
  },
  footer: {
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
