import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IncidentIcon } from '@/components/incidents/IncidentIcon';
import { useOpenGuide } from '@/hooks/useOpenGuide';
import type { IncidentKind } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

type Props = { kind: IncidentKind };

export function GuideTile({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  const openGuide = useOpenGuide();
  const title = t(`incidents.guideTitle.${kind}`);
  return (
    <Card accessibilityLabel={title} onPress={() => openGuide(kind)} style={styles.tile}>
      <IncidentIcon kind={kind} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
        {t(`learn.guides.${kind}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, padding: spacing.md },
  title: { marginTop: spacing.sm },
});
