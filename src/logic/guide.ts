import type { LocalizedText } from './language';

export type StepAction = 'openDetails' | 'openPoliceCard' | 'callPoliceAdvice' | 'callInsurer';

export type GuideStep = {
  /** Stored in `Incident.stepsDone`, so it must not change when steps are reordered. */
  id: number;
  title: LocalizedText;
  body: LocalizedText;
  legalBasis?: LocalizedText;
  hasPhotoField?: boolean;
  actions?: readonly StepAction[];
};

export type GuidePhase = { title: LocalizedText; steps: readonly GuideStep[] };

type GuideProgress = {
  doneCount: number;
  stepCount: number;
  /** The first unticked step; undefined when every step is ticked. */
  nextStep: GuideStep | undefined;
};

export function getGuideProgress(
  phases: readonly GuidePhase[],
  stepsDone: readonly number[],
): GuideProgress {
  const steps = phases.flatMap((phase) => phase.steps);
  const remainingSteps = steps.filter(({ id }) => !stepsDone.includes(id));
  return {
    doneCount: steps.length - remainingSteps.length,
    stepCount: steps.length,
    nextStep: remainingSteps[0],
  };
}
