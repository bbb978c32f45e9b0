import { type ReactElement, useState } from 'react';

import { Section } from '@/components/common/Section';
import { GUIDES } from '@/data/guides';
import { useServices, useStores } from '@/hooks/appContext';
import { useLanguage } from '@/hooks/useLanguage';
import { getGuideProgress } from '@/logic/guide';
import { type Incident, toggleStep } from '@/logic/incident';

import { IncidentPhotoField } from './IncidentPhotoField';
import { StepActions } from './StepActions';
import { StepCard } from './StepCard';

type Props = { incident: Incident };

/** The guide's steps. The next step is expanded; the rider can expand or collapse any step. */
export function StepList({ incident }: Props): ReactElement[] {
  const { incidents } = useStores();
  const { haptics } = useServices();
  const language = useLanguage();
  const [expansionOverrides, setExpansionOverrides] = useState<Record<number, boolean>>({});
  const phases = GUIDES[incident.kind];
  const { nextStep } = getGuideProgress(phases, incident.stepsDone);

  function toggleDone(stepId: number): void {
    haptics.play('selection');
    incidents.update(incident, { stepsDone: toggleStep(incident.stepsDone, stepId) });
    setExpansionOverrides({});
  }

  return phases.map((phase) => (
    <Section key={phase.title.en} title={phase.title[language]}>
      {phase.steps.map((step) => {
        const isExpanded = expansionOverrides[step.id] ?? (step === nextStep && !incident.closed);
        return (
          <StepCard
            key={step.id}
            step={step}
            isDone={incident.stepsDone.includes(step.id)}
            isExpanded={isExpanded}
            onToggleDone={() => toggleDone(step.id)}
            onToggleExpanded={() =>
              setExpansionOverrides({ ...expansionOverrides, [step.id]: !isExpanded })
            }
          >
            {step.hasPhotoField && <IncidentPhotoField incident={incident} />}
            <StepActions incident={incident} actions={step.actions ?? []} />
          </StepCard>
        );
      })}
    </Section>
  ));
}
