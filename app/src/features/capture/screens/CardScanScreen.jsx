import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GlyphButton, Screen } from '../../../design-system';
import { CardCamera, useCameraAccess } from '../../../native/camera';
import * as ROUTE from '../../../navigation/routeNames';
import { useErrandEnd } from '../cameraRoutes';
import { NoCamera } from '../components/NoCamera';
import { ShutterBar } from '../components/ShutterBar';
import { StandStatus } from '../components/StandStatus';
import { Viewfinder } from '../components/Viewfinder';
import { captionOf, useActiveEventId, useDrafts, useEventName } from '../hooks';
import { useShutter } from '../useShutter';

function titleOf(errand, isStack) {
  if (!errand) return isStack ? 'Scan a stack' : 'Scan card';
  return errand.isRetake ? 'Retake photo' : 'Scan the back';
}

/** With an `errand` it takes one more picture for a draft, and goes back to its form. */
export function CardScanScreen({ navigation, route: { params } }) {
  const { kind, eventId, errand } = params;
  const isStack = Boolean(params.isStack) && !errand;
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const drafts = useDrafts().data ?? [];
  const activeId = useActiveEventId();
  const eventName = useEventName(eventId === undefined ? activeId : eventId);
  const camera = useRef(null);
  const [cameraState, setCameraState] = useState('starting');
  const [hasFailed, setFailed] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  const [seesText, setSeesText] = useState(false);

  const endErrand = useErrandEnd(errand);
  const openForm = (formParams) =>
    errand ? endErrand() : navigation.push(ROUTE.RECORD_FORM, formParams);
  const enterByHand = () => openForm({ kind, eventId });
  const shutter = useShutter(camera, { ...params, isStack }, (draftId) => openForm({ draftId }));

  const header = {
    title: titleOf(errand, isStack),
    subtitle: errand ? undefined : captionOf(kind, kind === 'lead' && eventName),
  };

  if (hasFailed || ['denied', 'unavailable'].includes(access.status)) {
    return (
      <Screen scroll={false} {...header}>
        <NoCamera
          problem={hasFailed ? 'failed' : access.status}
          onRemedy={hasFailed ? () => setFailed(false) : access.openSettings}
          onManual={enterByHand}
        />
      </Screen>
    );
  }

  const stack = drafts.filter(({ isStacked }) => isStacked);
  const draftCount = drafts.length - (isStack ? stack.length : 0);
  const draftsButton = (
    <GlyphButton
      icon="file-edit-outline"
      label="Drafts"
      count={draftCount}
      disabled={shutter.busy}
      onPress={() => navigation.navigate(ROUTE.DRAFTS)}
    />
  );
  const flow = {
    isStack,
    stackCount: stack.length,
    onMode: (mode) => navigation.setParams({ isStack: mode }),
    onManual: enterByHand,
    onReview: () => navigation.navigate(ROUTE.STACK),
  };
  return (
    <Screen
      scroll={false}
      {...header}
      actions={draftCount > 0 && !errand ? draftsButton : null}
      banner={errand ? null : <StandStatus />}
      footer={
        <ShutterBar
          isReady={cameraState === 'ready'}
          shutter={shutter}
          flow={errand ? null : flow}
          torch={hasTorch && { isOn: torch, toggle: () => setTorch(!torch) }}
        />
      }
    >
      <Viewfinder
        stack={isStack ? stack : []}
        isTaking={shutter.busy}
        {...{ cameraState, seesText }}
      >
        {access.status === 'granted' ? (
          <CardCamera
            ref={camera}
            style={StyleSheet.absoluteFill}
            active={isFocused}
            torch={torch}
            onTorchAvailable={setHasTorch}
            onTextInView={setSeesText}
            onState={setCameraState}
            onError={() => setFailed(true)}
          />
        ) : null}
      </Viewfinder>
    </Screen>
  );
}
