import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/common/Section';
import { spacing } from '@/theme/tokens';

type Props = { title: string; children: ReactNode };

/** A `Section` whose fields are as far apart as the fields outside it. */
export function FormSection({ title, children }: Props): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.fields}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
