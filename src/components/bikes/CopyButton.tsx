import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useServices, useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, touchTarget } from '@/theme/tokens';

const CONFIRMATION_DURATION_MS = 2000;

type Props = {
  /** Names `text` for screen readers. */
  label: string;
  text: string;
};

export function CopyButton({ label, text }: Props): ReactElement {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const { dialogs } = useStores();
  const [isCopied, setIsCopied] = useState(false);
  const tone = isCopied ? 'ok' : 'accent';
  useAnnouncement(isCopied ? t('bikes.copy.done') : null);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyText(): Promise<void> {
    if (await clipboard.copyText(text)) {
      haptics.play('success');
      setIsCopied(true);
    } else {
      await dialogs.inform({ title: t('bikes.copy.failed'), message: text, hasMascot: false });
    }
  }

  return (
    <Touchable
      aria-label={t('bikes.copy.label', { label })}
      onPress={copyText}
      style={styles.button}
    >
      <Icon name={isCopied ? 'checkmark-circle' : 'copy-outline'} size={18} tone={tone} />
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {t(isCopied ? 'bikes.copy.done' : 'bikes.copy.action')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: touchTarget.regular,
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
