import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/common/Note';
import { Section } from '@/components/common/Section';
import type { IncidentKind } from '@/logic/incident';

import { CallButtons } from './CallButtons';

type Props = { kind: IncidentKind };

/** The accident guide has 110 in its header, so only the theft guide has it here. */
export function PoliceCalls({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('incidents.call.title')}>
      <CallButtons services={kind === 'theft' ? ['police', 'policeAdvice'] : ['policeAdvice']} />
      {kind === 'theft' && <Note text={t('incidents.call.theftNote')} />}
      <Note text={t('incidents.call.adviceNote')} />
    </Section>
  );
}
