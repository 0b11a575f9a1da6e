import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { Camera, openCameraSettings } from '../../platform/camera';
import type { CameraHandle, CameraState } from '../../platform/camera-types';
import { haptics } from '../../platform/haptics';
import { pickPhoto } from '../../platform/pick-photo';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { column, radius, space, useColors } from '../../ui/theme';
import { CameraControls } from './camera-controls';
import { useCapture } from './use-capture';
import { Viewfinder } from './viewfinder';

export function CaptureScreen(props: ScreenProps<'Capture'>) {
  const { common, photo } = useMessages();
  const t = photo.capture;
  const colors = useColors();
  const { trouble, capture, forLabel, onCode, enterManually } = useCapture(props);
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [torch, setTorch] = useState(false);
  const isLive = state === 'starting' || state === 'ready';
  const pick = () => capture(pickPhoto);
  const shoot = () => {
    haptics.tap();
    return capture(async () => camera.current?.takePhoto());
  };

  return (
    <Screen kind="modal" scroll={false} title={forLabel ? t.labelTitle : t.title}>
      <Stack grow gap="md" style={styles.content}>
        {trouble && (
          <Notice tone="danger" title={trouble.unstored && t.notStored} message={trouble.message}>
            {trouble.unstored && (
              <Button
                compact
                label={common.tryAgain}
                onPress={() => capture(() => Promise.resolve(trouble.unstored))}
              />
            )}
          </Notice>
        )}
        <Stack grow style={[styles.frame, { backgroundColor: isLive ? 'black' : colors.panel }]}>
          <Camera ref={camera} torch={torch} onState={setState} onCode={onCode} />
          {isLive ? <Viewfinder caption={forLabel ? t.aimAtLabel : t.aim} /> : <NoCamera state={state} />}
        </Stack>
        {isLive ? (
          <CameraControls
            ready={state === 'ready'}
            torch={torch}
            onTorch={setTorch}
            onShoot={shoot}
            onPick={pick}
          />
        ) : (
          <Stack gap="sm">
            <Button icon={Images} label={t.library} onPress={pick} />
            <Button variant="plain" label={photo.review.enterManually} onPress={enterManually} />
          </Stack>
        )}
      </Stack>
    </Screen>
  );
}

function NoCamera({ state }: { state: CameraState }) {
  const t = useMessages().photo.capture;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.noCamera}>
      {state === 'denied' ? (
        <EmptyState
          icon={CameraOff}
          title={t.deniedTitle}
          message={openCameraSettings ? t.deniedOnPhone : t.deniedOnWeb}
        >
          {openCameraSettings && (
            <Button variant="secondary" label={t.openSettings} onPress={openCameraSettings} />
          )}
        </EmptyState>
      ) : (
        <EmptyState icon={Images} title={t.missingTitle} message={t.missing} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  frame: { borderRadius: radius.lg + space.sm, overflow: 'hidden' },
  noCamera: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
