import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DialogRequest } from '@/stores/dialogStore';
import { colors, radius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Mascot } from './Mascot';

type Props = { request: DialogRequest; onAnswer(isConfirmed: boolean): void };

function DialogButtons({ request, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = request;
  const confirm = (): void => onAnswer(true);
  const cancel = (): void => onAnswer(false);

  if (!confirmLabel) return <Button label={t('common.ok')} onPress={confirm} />;
  if (isDestructive) {
    return (
      <>
        <Button label={cancelLabel} onPress={cancel} />
        <Button label={confirmLabel} variant="dangerText" onPress={confirm} />
      </>
    );
  }
  return (
    <>
      <Button label={confirmLabel} onPress={confirm} />
      <Button label={cancelLabel} variant="text" onPress={cancel} />
    </>
  );
}

export function Dialog({ request, onAnswer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { title, message, hasMascot = true, isDestructive } = request;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Card variant="pastel" style={styles.panel}>
          {hasMascot && <Mascot pose={isDestructive ? 'worried' : 'thinking'} size={104} />}
          <AppText role="heading" variant="title" isCentered maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {message ? (
            <AppText tone="secondary" isCentered style={styles.message}>
              {message}
            </AppText>
          ) : null}
          <View testID="dialog-buttons" style={styles.buttons}>
            <DialogButtons request={request} onAnswer={onAnswer} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  panel: {
    width: '100%',
    maxWidth: 342,
    alignItems: 'center',
    marginVertical: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.lg,
  },
  message: { alignSelf: 'stretch' },
  buttons: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.sm },
});
