import type { ReactElement } from 'react';

import { RoundIcon } from '@/components/common/RoundIcon';
import type { IncidentKind } from '@/logic/incident';
import { colors } from '@/theme/tokens';

const APPEARANCES = {
  accident: { name: 'medkit', backgroundColor: colors.danger, color: colors.white },
  theft: { name: 'lock-open', backgroundColor: colors.caution, color: colors.pastelText },
} as const;

const MUTED_COLORS = { backgroundColor: colors.border, color: colors.textSecondary };

type Props = { kind: IncidentKind; isMuted?: boolean };

export function IncidentIcon({ kind, isMuted = false }: Props): ReactElement {
  return <RoundIcon {...APPEARANCES[kind]} {...(isMuted && MUTED_COLORS)} />;
}
